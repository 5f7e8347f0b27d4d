import { screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../support/api-requests";
import {
  getListedIds,
  LEAD_TITLE,
  scrollToListEnd,
} from "../support/reader-actions";
import { advanceTime, setUpApp } from "../support/render-app";

const UNAVAILABLE = { type: "status", status: 503 };
const RETRY_DELAY_MS = 5_000;

/** Launches Home with the weather request held open by the server. */
async function launchWithPendingWeather(articlesFault?) {
  const app = await setUpApp();
  app.api.setFault({ type: "hang" }, "weather");
  if (articlesFault) app.api.setFault(articlesFault, "articles");
  await app.launchScreen("Home");
  await waitFor(() =>
    expect(listRequests(app.api, "/weather")).toHaveLength(1),
  );
  return app;
}

/** Lets the weather request succeed. Until it shows, a retry stays pending. */
async function completeWeather({ api }) {
  api.clearFaults();
  api.setFault({ type: "hang" }, "articles");
  await screen.findByLabelText(/^الخرطوم .31°/);
  api.clearFaults();
}

describe("when another request succeeds just after the headlines fail", () => {
  async function failHeadlines() {
    const app = await launchWithPendingWeather(UNAVAILABLE);
    await screen.findByText("تعذّر التحميل");
    await completeWeather(app);
    return app;
  }

  it("keeps Retry on the screen", async () => {
    await failHeadlines();

    expect(screen.getByLabelText("إعادة المحاولة")).toBeEnabled();
  });

  it("loads the headlines after the retry delay", async () => {
    await failHeadlines();

    await advanceTime(RETRY_DELAY_MS);

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });
});

describe("when another request succeeds just after the next page fails", () => {
  async function failNextPage(fault) {
    const app = await launchWithPendingWeather();
    app.api.setFault(fault, "articles");
    await scrollToListEnd();
    await screen.findByText("تعذّر تحميل المزيد");
    await completeWeather(app);
    return app;
  }

  it("keeps Retry on the screen", async () => {
    await failNextPage(UNAVAILABLE);

    expect(screen.getByLabelText("إعادة المحاولة")).toBeEnabled();
  });

  it("loads the page after the retry delay", async () => {
    await failNextPage(UNAVAILABLE);

    await advanceTime(RETRY_DELAY_MS);

    await waitFor(() => expect(getListedIds()).toHaveLength(40));
  });

  it("does not retry before the server's Retry-After", async () => {
    await failNextPage({ type: "status", status: 429, retryAfterSeconds: 600 });

    await advanceTime(RETRY_DELAY_MS);
    await advanceTime(RETRY_DELAY_MS);

    expect(screen.getByText("تعذّر تحميل المزيد")).toBeOnTheScreen();
  });
});

it("does not retry a request because of its own malformed response", async () => {
  const app = await launchWithPendingWeather({ type: "all-malformed" });
  await screen.findByText("تعذّر التحميل");
  app.api.setFault({ type: "hang" }, "articles");

  await advanceTime(RETRY_DELAY_MS);
  await advanceTime(RETRY_DELAY_MS);

  expect(screen.getByText("تعذّر التحميل")).toBeOnTheScreen();
});

it("retries the next page without the retry delay when the phone reconnects", async () => {
  const app = await launchWithPendingWeather();
  await app.setIsOnline(false);
  await scrollToListEnd();
  await screen.findByText("تعذّر تحميل المزيد");

  await app.setIsOnline(true);
  await advanceTime(1);

  expect(screen.queryByText("تعذّر تحميل المزيد")).not.toBeOnTheScreen();
});
