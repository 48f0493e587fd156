const expo = (options) => ['babel-preset-expo', { jsxImportSource: 'nativewind', ...options }];

module.exports = (api) => {
  if (api.caller((caller) => caller?.platform) !== 'web') return { presets: [expo(), 'nativewind/babel'] };
  // Both presets would add each worklet's source as a string, which only a phone's UI thread reads.
  return {
    presets: [expo({ worklets: false })],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]],
  };
};
