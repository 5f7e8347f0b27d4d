require("react-native-gesture-handler/jestSetup");

// A phone lays the app out right-to-left. Jest's default is left-to-right.
const { I18nManager } = require("react-native");

const i18nConstants = { ...I18nManager.getConstants(), isRTL: true };
Object.assign(I18nManager, i18nConstants, {
  getConstants: () => i18nConstants,
});

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// FlashList measures native views. Here the viewport shows nine 100-high rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(async () => ""),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-linking", () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock("expo-video", () => require("./expo-video-mock"));
