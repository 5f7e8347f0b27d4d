// findBy* must wait in real time for the fake API's HTTP responses.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true";

const { configure } = require("@testing-library/react-native");

// React Native's Jest preset reports a system font scale of 2.
const { Dimensions } = require("react-native");

Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });

configure({ asyncUtilTimeout: 30_000 });

afterEach(() => jest.clearAllMocks());

// Responses and timers update the app at any moment, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @react-navigation/stack causes this warning when it is imported.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith("InteractionManager has been deprecated"))
    printWarning(message, ...details);
};

// React's development build captures a stack for each element that it creates.
Error.stackTraceLimit = 15;
