// Stands in for global.css. Under Jest, NativeWind would otherwise ignore every class name.
const { readFileSync } = require('node:fs');
const { deserialize } = require('node:v8');

require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  deserialize(readFileSync(process.env.NATIVE_STYLES_FILE)),
);
