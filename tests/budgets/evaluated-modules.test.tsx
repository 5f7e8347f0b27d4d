import { screen } from "@testing-library/react-native";

import { LEAD_TITLE } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

const MAX_SOURCE_MODULE_COUNT = 180;

// Modules are evaluated once per test file, so one launch serves every test.
let modulePaths;

beforeEach(async () => {
  if (modulePaths) return;
  await renderApp();
  await screen.findByText(LEAD_TITLE);
  modulePaths = Object.keys(require.cache);
});

it.each([
  ["map data", /regions\/.*(-paths|-shapes|-labels|towns)/],
  ["video", /expo-video/],
  ["the HTML renderer", /@native-html|htmlparser2/],
  ["the keyboard controller, which loads Reanimated,", /keyboard-controller/],
  ["react-native-svg", /node_modules\/react-native-svg/],
  ["adhan", /node_modules\/adhan/],
])("evaluates no module of %s before the first headline", (_, pattern) => {
  expect(modulePaths.filter((modulePath) => pattern.test(modulePath))).toEqual(
    [],
  );
});

it("evaluates a bounded number of the app's own modules before the first headline", () => {
  const sourcePaths = modulePaths.filter((modulePath) =>
    modulePath.startsWith(`${process.cwd()}/src/`),
  );

  expect(sourcePaths).toContainEqual(expect.stringContaining("home-screen"));
  expect(sourcePaths.length).toBeLessThanOrEqual(MAX_SOURCE_MODULE_COUNT);
});
