import { screen, waitFor } from "@testing-library/react-native";

import { listRequests, waitForResponses } from "../support/api-requests";
import {
  getListedIds,
  LEAD_TITLE,
  scrollToListEnd,
  tapLabel,
} from "../support/reader-actions";
import { advanceTime, renderApp } from "../support/render-app";
import { buildStoredArticles } from "../support/stored-articles";

async function waitForLaunchRequests() {
  await screen.findByText(LEAD_TITLE);
  await screen.findByLabelText(/^عاجل/);
}

function getMountedRows() {
  return screen.getAllByHintText("اضغط مطولًا للمشاركة");
}

it("sends three requests on a first launch, the headlines first", async () => {
  const { api } = await renderApp();

  await screen.findByText(/31°/);

  expect(api.requests.map(({ path }) => path)).toEqual([
    "/articles",
    "/breaking",
    "/weather",
  ]);
});

it("loads Home in under 5 KB with data saver", async () => {
  const app = await renderApp({
    storedRecords: { settings: { isDataSaverEnabled: true } },
  });

  await waitForLaunchRequests();

  expect(
    app.api.requests.reduce(
      (total, { responseBytes }) => total + responseBytes,
      0,
    ),
  ).toBeLessThan(5000);
});

it("renders no row again after an unchanged breaking poll", async () => {
  const app = await renderApp();
  await waitForLaunchRequests();
  await screen.findByText(/31°/);
  // A time in minutes changes with each poll, and a time in hours does not.
  const getHourOldRows = () => screen.getAllByLabelText(/؛ .*ساع/);
  const rowProps = getHourOldRows().map((row) => row.props);

  await advanceTime(60_000);
  await waitFor(() =>
    expect(listRequests(app.api, "/breaking")).toHaveLength(2),
  );
  await waitForResponses(app.link);
  await advanceTime(1000);

  // React gives an element a new props object each time it renders.
  expect(
    getHourOldRows().filter((row, index) => row.props !== rowProps[index]),
  ).toHaveLength(0);
});

it("renders only the tapped row of Home again when an article opens", async () => {
  await renderApp();
  await screen.findByText(/31°/);
  const rows = getMountedRows();
  const rowProps = rows.map((row) => row.props);

  await tapLabel(LEAD_TITLE);
  await screen.findByText(/^افتُتح صباح اليوم/);
  await advanceTime(1000);

  expect(
    rows.filter((row, index) => row.props !== rowProps[index]).length,
  ).toBeLessThanOrEqual(1);
});

it("keeps at most 27 headlines mounted while the list grows to 200", async () => {
  await renderApp({ apiOptions: { archiveSize: 400 } });
  await screen.findByText(LEAD_TITLE);

  for (let rowCount = 40; rowCount <= 200; rowCount += 20) {
    // FlashList mounts further ahead at a higher scroll velocity.
    await advanceTime(5000);
    await scrollToListEnd();
    await waitFor(() => expect(getListedIds()).toHaveLength(rowCount));
  }

  // This includes the recycled lead, pairs and opinion strip.
  expect(getMountedRows().length).toBeLessThanOrEqual(27);
});

it("reads neither a stored article nor the saved index on a later launch", async () => {
  const app = await renderApp({
    storedRecords: {
      ...buildStoredArticles("saved-articles", 1000),
      ...buildStoredArticles("opened-articles", 50),
    },
  });
  await screen.findByText(LEAD_TITLE);
  await screen.findByText(/31°/);
  const getItem = jest.spyOn(app.storage, "getItem");

  await app.launch();
  await screen.findByText(/31°/);

  const readKeys = getItem.mock.calls.map(([key]) => key);
  expect(
    readKeys.filter((key) => /^articles\/|^article-index\/saved/.test(key)),
  ).toEqual([]);
});

it("requests nothing for a tab that the reader has left", async () => {
  const app = await renderApp();
  await waitForLaunchRequests();
  await tapLabel("فيديو");
  await screen.findByText(/^صباح في جزيرة توتي/);
  await app.setIsOnline(false);
  app.api.requests.length = 0;

  await app.setIsOnline(true);

  await waitFor(() =>
    expect(app.api.requests.map(({ path }) => path).sort()).toEqual([
      "/breaking",
      "/videos",
    ]),
  );
});
