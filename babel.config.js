module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Jest has no UI thread, and compiling the libraries' worklets takes minutes.
      exclude: api.env('test') ? /node_modules/ : undefined,
      plugins: ['react-native-worklets/plugin'],
    },
  ],
});
