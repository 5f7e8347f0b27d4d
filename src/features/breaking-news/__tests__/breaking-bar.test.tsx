import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  listRequests,
  waitForResponses,
} from "../../../../tests/support/api-requests";
import { LEAD_TITLE, tapLabel } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  setAppState,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const OLDER_ITEM = {
  articleId: "a-1002",
  title: "الأقدم",
  createdAt: "2027-01-10T11:00:00Z",
  expiresAt: "2027-01-10T18:00:00Z",
};
const NEWER_ITEM = {
  articleId: "a-1003",
  title: "الأحدث",
  createdAt: "2027-01-10T12:00:00Z",
  expiresAt: "2027-01-10T12:10:30Z",
};

async function launchWithItems(items, options) {
  const app = await setUpApp(options);
  app.api.content.articles.length = 1;
  app.api.content.breakingItems = [...items];
  await app.launch();
  await screen.findByText(LEAD_TITLE);
  await waitFor(() =>
    expect(listRequests(app.api, "/breaking")).toHaveLength(1),
  );
  await waitForResponses(app.link);
  return app;
}

it("shows the newest item, whatever the order of the list", async () => {
  await launchWithItems([OLDER_ITEM, NEWER_ITEM]);

  expect(await screen.findByTestId("breaking-bar")).toHaveTextContent(/الأحدث/);
});

it("is hidden when every item has expired", async () => {
  await launchWithItems([{ ...OLDER_ITEM, expiresAt: "2027-01-10T12:00:00Z" }]);

  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("expires an item without expiresAt six hours after its creation", async () => {
  await launchWithItems([
    { ...OLDER_ITEM, createdAt: "2027-01-10T06:10:00Z", expiresAt: undefined },
  ]);
  await screen.findByText("الأقدم");

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("disappears at the second of expiry, offline", async () => {
  const app = await launchWithItems([NEWER_ITEM]);
  await app.setIsOnline(false);
  await advanceTime(Date.parse("2027-01-10T12:10:10Z") - Date.now());
  expect(screen.getByText("الأحدث")).toBeOnTheScreen();

  await advanceTime(21_000);

  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("announces the item to screen readers", async () => {
  await launchWithItems([NEWER_ITEM]);
  await screen.findByText("الأحدث");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "عاجل: الأحدث",
  );
});

it("finds a new item by polling after 60 seconds", async () => {
  const { api } = await launchWithItems([]);
  api.publishBreakingItem(OLDER_ITEM);

  await advanceTime(MINUTE_MS);

  await waitFor(() => expect(screen.getByText("الأقدم")).toBeOnTheScreen());
});

it("does not poll in the background", async () => {
  const { api } = await launchWithItems([]);
  await setAppState("background");
  api.publishBreakingItem(OLDER_ITEM);

  await advanceTime(5 * MINUTE_MS);
  await setAppState("active");

  await screen.findByText("الأقدم");
  expect(listRequests(api, "/breaking")).toHaveLength(2);
});

it("shows neither a dismissed item nor an older one after a restart", async () => {
  const app = await launchWithItems([OLDER_ITEM, NEWER_ITEM]);
  await tapLabel("إخفاء الخبر العاجل");
  await app.setIsOnline(false);
  await advanceTime(5 * MINUTE_MS);

  await app.launch();

  await screen.findByText(LEAD_TITLE);
  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("shows an item that is newer than the dismissed one", async () => {
  const { api } = await launchWithItems([OLDER_ITEM]);
  await tapLabel("إخفاء الخبر العاجل");
  api.publishBreakingItem(NEWER_ITEM);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText("الأحدث")).toBeOnTheScreen();
});

it("shows a new item after one dated two hours ahead is dismissed", async () => {
  const { api } = await launchWithItems([
    { ...OLDER_ITEM, createdAt: "2027-01-10T14:08:00Z" },
  ]);
  await tapLabel("إخفاء الخبر العاجل");
  api.publishBreakingItem(NEWER_ITEM);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText("الأحدث")).toBeOnTheScreen();
});

it("scales the headline with the text size, on two lines at most", async () => {
  await launchWithItems([NEWER_ITEM], {
    storedRecords: { settings: { textScale: 1.5 } },
  });

  const headline = await screen.findByText("الأحدث");

  expect(headline).toHaveStyle({ fontSize: 21 });
  expect(headline).toHaveProp("numberOfLines", 2);
});

describe.each([
  ["ahead", HOUR_MS],
  ["behind", -HOUR_MS],
])("with the phone's clock an hour %s", (_, skewMs) => {
  const liveItem = { ...OLDER_ITEM, expiresAt: "2027-01-10T12:30:00Z" };
  const expiredItem = { ...NEWER_ITEM, expiresAt: "2027-01-10T12:05:00Z" };

  function launchWithSkew() {
    jest.setSystemTime(START_TIME + skewMs);
    return launchWithItems([liveItem, expiredItem], {
      apiOptions: { getCurrentTime: () => Date.now() - skewMs },
    });
  }

  it("judges expiry by the server's clock", async () => {
    await launchWithSkew();

    expect(await screen.findByTestId("breaking-bar")).toHaveTextContent(
      /الأقدم/,
    );
  });

  it("keeps relative times right after an offline restart", async () => {
    const app = await launchWithSkew();
    await app.setIsOnline(false);

    await app.launch();

    expect(await screen.findByLabelText(LEAD_TITLE)).toHaveTextContent(
      /قبل 1[12] دقيقة/,
    );
  });
});
