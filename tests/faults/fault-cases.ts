import { screen, waitFor } from "@testing-library/react-native";

import { advanceTime, setUpApp, START_TIME } from "../support/render-app";

const REQUEST_TIMEOUT_MS = 10_000;
const TWO_DAYS_MS = 48 * 60 * 60_000;
const ARTICLE_IDS = ["a-1001", "a-1004", "a-1005", "c-101"];

export const FAILURE_TITLES = {
  connection: "لا يوجد اتصال بالإنترنت",
  server: "تعذّر التحميل",
};

export const BANNERS = {
  connection: /^غير متصل – آخر تحديث/,
  server: /^تعذّر التحديث – آخر تحديث/,
};

/** Opens dataScreen with fault set, on a new phone unless app is given. */
export async function openWithFault(dataScreen, fault?, app?) {
  app ??= await setUpApp();
  // Short lists keep these tables of tests quick.
  const { content } = app.api;
  content.articles = content.articles.filter(({ id }) =>
    ARTICLE_IDS.includes(id),
  );
  for (const name of ["videos", "rates", "weather"])
    content[name] = content[name].slice(0, 2);

  if (fault) app.api.setFault(fault, dataScreen.call);
  await app.launchScreen(...dataScreen.route);
  return app;
}

const valuesAfterVisit = new Map();

/** Opens dataScreen with fault set, on a phone that loaded it two days ago. */
export async function reopenWithFault(dataScreen, fault) {
  if (!valuesAfterVisit.has(dataScreen)) {
    const { storage } = await openWithFault(dataScreen);
    await screen.findByText(dataScreen.content);
    await advanceTime(1000);
    screen.unmount();
    valuesAfterVisit.set(dataScreen, storage.values);
  }

  jest.setSystemTime(START_TIME + TWO_DAYS_MS);
  const app = await setUpApp();
  app.storage.values = new Map(valuesAfterVisit.get(dataScreen));
  return openWithFault(dataScreen, fault, app);
}

/** Waits for text and an enabled Retry, letting each hanging request time out. */
export async function waitForFailure(app, text, fault?) {
  let timedOutCount = 0;
  await waitFor(async () => {
    if (fault?.type === "hang" && app.api.requests.length > timedOutCount) {
      timedOutCount = app.api.requests.length;
      await advanceTime(REQUEST_TIMEOUT_MS);
    }
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByLabelText("إعادة المحاولة")).toBeEnabled();
  });
}
