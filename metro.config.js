const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The Python environment alone holds thousands of files to crawl and watch.
    blockList: ['server', 'portal', 'test-results'].map(matchDirectory),
  },
});
