import { eraseStoredData } from "@/stores/runtime/erase-stored-data";

import { setUpApp } from "../support/render-app";

const QUERY = "بحث خاص";

/** Starts an erase whose removals never complete, as when the app is killed. */
async function setUpKilledErase(sentTokens) {
  const app = await setUpApp({
    isOnline: false,
    storedRecords: {
      "recent-searches": {
        searches: [{ query: QUERY, at: "2027-01-10T10:00:00.000Z" }],
      },
    },
  });
  await new Promise((resolve) => {
    const keyValueStorage = {
      ...app.storage,
      removeItem: () => new Promise(() => resolve()),
    };
    void eraseStoredData({ ...app, keyValueStorage }, sentTokens);
  });
  return app;
}

it("finishes an interrupted erase at the next launch", async () => {
  const app = await setUpKilledErase([]);

  await app.launchScreen("About");

  expect(app.storage.dump()).not.toContain(QUERY);
});

it("keeps the push tokens that the server must still forget", async () => {
  const app = await setUpKilledErase(["device-token"]);

  await app.launchScreen("About");

  expect(app.storage.dump()).toContain("device-token");
});

it("does not erase again at the launch after that", async () => {
  const app = await setUpKilledErase([]);
  await app.launchScreen("About");

  await app.launchScreen("About");

  expect(app.nativeCache.clear).toHaveBeenCalledTimes(1);
});
