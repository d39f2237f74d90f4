module.exports = {
  dependencies: {
    // On Android this library links Google's SDK, which requires an API key.
    'react-native-maps': { platforms: { android: null } },
  },
};
