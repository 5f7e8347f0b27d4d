// Jest loads this module in place of global.css.
const { StyleSheet } = require("react-native-css-interop");

require("react-native-css-interop/dist/runtime/components");

StyleSheet.registerCompiled(
  require("../../node_modules/.cache/test-styles.json"),
);
