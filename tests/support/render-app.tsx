import { NavigationContainer } from "@react-navigation/native";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createContentApiNews } from "@/api/content-api/content-api-news";
import { App, AppProviders } from "@/app";
import { ToastHost } from "@/components/layout/toast-host";
import { TAB_SCREEN_LOADERS } from "@/navigation/screen-loaders";
import { StackNavigator } from "@/navigation/stack-navigator";
import { createDeviceLogger } from "@/platform/device-logger";

import { startFakeApi } from "../../dev/fake-api/start-fake-api";
import { createFakePushGateway } from "../../dev/fakes/fake-push-gateway";
import { createFakeSpeechEngine } from "../../dev/fakes/fake-speech-engine";
import {
  createFakeLink,
  createFakeNetworkMonitor,
  createMemoryStorage,
} from "./fake-device";
import { waitForLaunch } from "./reader-actions";
import { renderStrictly } from "./render-strictly";

/** 14:08 in Khartoum, which is the time zone of every test. */
export const START_TIME = Date.parse("2027-01-10T12:08:00Z");

const runningApis = [];
const appStateListeners = new Set();

beforeEach(() => {
  // The fake clock also follows real time, so that HTTP and React keep running.
  jest.useFakeTimers({
    now: START_TIME,
    advanceTimers: 5,
    doNotFake: [
      "nextTick",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
      "hrtime",
      "performance",
    ],
  });
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  if (!screen.isDetached) screen.unmount();
  await Promise.all(runningApis.splice(0).map((api) => api.close()));
  jest.useRealTimers();
});

/** A phone with the app installed and not yet launched, and its fake API. */
export async function setUpApp({
  storedRecords = {},
  isOnline = true,
  apiOptions = {},
} = {}) {
  const api = await startFakeApi(apiOptions);
  runningApis.push(api);
  const link = createFakeLink(isOnline);
  const storage = createMemoryStorage({
    "push-registration": { hasSeenExplanation: true },
    ...storedRecords,
  });
  const dependencies = {
    sources: {
      news: createContentApiNews(api.baseUrl),
      contentApiUrl: api.baseUrl,
    },
    keyValueStorage: storage,
    logger: createDeviceLogger(storage),
    nativeCache: {
      getByteCount: jest.fn(async () => 0),
      clear: jest.fn(async () => undefined),
    },
    networkMonitor: createFakeNetworkMonitor(isOnline),
    pushGateway: createFakePushGateway(api.baseUrl),
    shareSheet: { shareText: jest.fn(async () => undefined) },
    speechEngine: createFakeSpeechEngine(),
  };
  api.onPush(dependencies.pushGateway.deliverPayload);

  /** Launches the app, first killing it if it is running. Storage is kept. */
  async function launch() {
    if (!screen.isDetached) screen.unmount();
    renderStrictly(<App dependencies={dependencies} />);
    await waitForLaunch();
  }

  /** Like launch, but opens one screen, without Home, the breaking bar or push. */
  async function launchScreen(name, params?) {
    if (!screen.isDetached) screen.unmount();
    const route =
      name in TAB_SCREEN_LOADERS
        ? { name: "Tabs", state: { routes: [{ name, params }] } }
        : { name, params };
    await new Promise((onReady) => {
      renderStrictly(
        <AppProviders dependencies={dependencies}>
          {() => (
            <NavigationContainer
              direction="rtl"
              initialState={{ routes: [route] }}
              onReady={onReady}
            >
              <StackNavigator />
              <ToastHost />
            </NavigationContainer>
          )}
        </AppProviders>,
      );
    });
  }

  return {
    ...dependencies,
    api,
    storage,
    link,
    launch,
    launchScreen,
    /** Switches airplane mode: both the link and the monitor's answer. */
    setIsOnline(value) {
      link.isUp = value;
      return act(async () => dependencies.networkMonitor.setIsOnline(value));
    },
  };
}

export async function renderScreen(name, { params, ...options } = {}) {
  const app = await setUpApp(options);
  await app.launchScreen(name, params);
  return app;
}

export async function renderApp(options) {
  const app = await setUpApp(options);
  await app.launch();
  return app;
}

export function setAppState(appState) {
  return act(async () => {
    AppState.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  });
}

/** Fires the timers due within durationMs. Responses arrive afterwards. */
export function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Leaves the app, moves the clock to time, and returns to the app. */
export async function resumeAt(time) {
  await setAppState("background");
  jest.setSystemTime(time);
  await setAppState("active");
}
