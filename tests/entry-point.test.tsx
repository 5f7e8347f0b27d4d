import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Networking, Platform } from "react-native";

import { createDeviceLogger } from "@/platform/device-logger";

import { startFakeApi } from "../dev/fake-api/start-fake-api";
import { LEAD_TITLE, waitForLaunch } from "./support/reader-actions";
import { renderStrictly } from "./support/render-strictly";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications", () => {
  const subscribe = () => ({ remove() {} });
  return {
    addNotificationReceivedListener: subscribe,
    addNotificationResponseReceivedListener: subscribe,
    addPushTokenListener: subscribe,
    getLastNotificationResponse: () => null,
    getPermissionsAsync: async () => ({ status: "denied", canAskAgain: true }),
    setNotificationHandler() {},
  };
});

let api;
let RootComponent;
let launchCookieClearCount;

beforeAll(async () => {
  api = await startFakeApi();
  process.env.EXPO_PUBLIC_CONTENT_API_URL = api.baseUrl;
  // Loaded first, so that only the statements of index.ts run as on iOS.
  jest.requireActual("@/app");
  const platform = jest.replaceProperty(Platform, "OS", "ios");
  const clearCookies = jest.spyOn(Networking, "clearCookies").mockReturnValue();

  jest.requireActual("../index");

  platform.restore();
  launchCookieClearCount = clearCookies.mock.calls.length;
  [RootComponent] = registerRootComponent.mock.lastCall;
});

afterAll(() => {
  delete process.env.EXPO_PUBLIC_CONTENT_API_URL;
  return api.close();
});

function launchApp() {
  renderStrictly(<RootComponent />);
  return waitForLaunch();
}

it("shows the headlines of the server in EXPO_PUBLIC_CONTENT_API_URL", async () => {
  await launchApp();

  expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
});

it("stores the headlines in AsyncStorage", async () => {
  await launchApp();

  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys(),
    );
    expect(entries.join()).toContain("افتتاح جسر جديد");
  });
});

it("logs no error while it starts", async () => {
  await launchApp();
  await screen.findByText(LEAD_TITLE);

  expect(await createDeviceLogger(AsyncStorage).readLines()).toEqual([]);
});

it("clears the cookies of earlier launches on iOS", () => {
  expect(launchCookieClearCount).toBe(1);
});
