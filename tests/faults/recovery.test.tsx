import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { listRequests, waitForResponses } from "../support/api-requests";
import { LEAD_TITLE, tapLabel } from "../support/reader-actions";
import { advanceTime, renderApp, setUpApp } from "../support/render-app";

const NO_CONNECTION = "لا يوجد اتصال بالإنترنت";
const SERVER_FAILURE = "تعذّر التحميل";
const BREAKING_POLL_MS = 60_000;

async function waitForBreakingResponses({ api, link }, count) {
  await waitFor(() =>
    expect(listRequests(api, "/breaking")).toHaveLength(count),
  );
  await waitForResponses(link);
}

function getLeadImageProps() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.onError)
    .props;
}

describe("when the network monitor wrongly reports no connection", () => {
  async function setUpWithWrongMonitor() {
    const app = await setUpApp({ isOnline: false });
    app.link.isUp = true;
    return app;
  }

  it("loads the headlines", async () => {
    await (await setUpWithWrongMonitor()).launchScreen("Home");

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("shows no offline banner after a response", async () => {
    await (await setUpWithWrongMonitor()).launchScreen("Home");

    await screen.findByText(LEAD_TITLE);

    expect(screen.queryByText(/^غير متصل/)).not.toBeOnTheScreen();
  });

  it("requests the headlines once", async () => {
    const app = await setUpWithWrongMonitor();
    await app.launchScreen("Home");

    await screen.findByText(LEAD_TITLE);

    expect(listRequests(app.api, "/articles")).toHaveLength(1);
  });

  it("sends a request on Retry", async () => {
    const app = await setUpApp({ isOnline: false });
    await app.launchScreen("Home");
    await screen.findByText(NO_CONNECTION);
    await waitForResponses(app.link);
    app.link.isUp = true;

    await tapLabel("إعادة المحاولة");

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });
});

describe("while the phone stays online", () => {
  it("retries the screen at the first success after the link recovers", async () => {
    const app = await setUpApp();
    app.link.isUp = false;
    await app.launch();
    await screen.findByText(NO_CONNECTION);
    await waitForResponses(app.link);
    app.link.isUp = true;

    await advanceTime(BREAKING_POLL_MS);

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("retries the screen at the first success after the server recovers", async () => {
    const app = await setUpApp();
    app.api.setFault({ type: "status", status: 503 });
    await app.launch();
    await screen.findByText(SERVER_FAILURE);
    await waitForBreakingResponses(app, 1);
    app.api.clearFaults();

    await advanceTime(BREAKING_POLL_MS);

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("does not retry before the server's Retry-After", async () => {
    const app = await setUpApp();
    app.api.setFault(
      { type: "status", status: 429, retryAfterSeconds: 600 },
      "articles",
    );
    await app.launch();
    await screen.findByText(SERVER_FAILURE);
    await waitForBreakingResponses(app, 1);
    const requestCount = listRequests(app.api, "/articles").length;

    await advanceTime(BREAKING_POLL_MS);
    await waitForBreakingResponses(app, 2);
    await advanceTime(BREAKING_POLL_MS);
    await waitForBreakingResponses(app, 3);

    expect(listRequests(app.api, "/articles")).toHaveLength(requestCount);
  });

  it("shows a failed image again at the next success", async () => {
    jest.spyOn(Image, "prefetch").mockResolvedValue(true);
    const app = await renderApp();
    await screen.findByText(LEAD_TITLE);
    await waitForBreakingResponses(app, 1);
    const { source, onError } = getLeadImageProps();
    await act(async () => onError());

    await advanceTime(BREAKING_POLL_MS);

    await waitFor(() => expect(getLeadImageProps().source).toBe(source));
  });
});
