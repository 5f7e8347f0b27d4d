import { screen } from "@testing-library/react-native";

import { readSnapshot, setUpAppFromSnapshot } from "../storage-format/snapshot";
import { LEAD_TITLE, tapLabel } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import { DATA_SCREENS } from "./data-screens";

const SNAPSHOT_VALUES = readSnapshot(2);
// The app rewrites these while it runs.
const DERIVED_KEY = /^(log$|visit$|index\/|article-index\/)/;
// A launch does not read these. The tests below damage them on their screens.
const OTHER_SCREEN_KEY = /^(articles\/|responses\/\/(?!articles$|breaking$))/;

/** Parsed, because a launch may store a record again with its fields reordered. */
function parseReaderData(values, corruptKey) {
  return Object.fromEntries(
    [...values]
      .filter(([key]) => key !== corruptKey && !DERIVED_KEY.test(key))
      .map(([key, text]) => [key, JSON.parse(text)]),
  );
}

it.each(
  [...SNAPSHOT_VALUES.keys()].filter((key) => !OTHER_SCREEN_KEY.test(key)),
)("loses nothing but %s when that value is corrupt", async (key) => {
  const app = await setUpAppFromSnapshot(2);
  app.storage.values.set(key, SNAPSHOT_VALUES.get(key).slice(0, 25));

  await app.launch();

  expect(await screen.findAllByText(/^(افتتاح جسر|الجماهير)/)).not.toHaveLength(
    0,
  );

  expect(parseReaderData(app.storage.values, key)).toEqual(
    parseReaderData(SNAPSHOT_VALUES, key),
  );
});

it.each(DATA_SCREENS.filter(({ cacheKey }) => cacheKey))(
  "$name loads from the server when its cache has the wrong shape",
  async ({ cacheKey, route, content }) => {
    const app = await setUpApp({
      storedRecords: {
        [cacheKey]: { value: { items: [7] }, fetchedAt: Date.now(), usedAt: 0 },
      },
    });

    await app.launchScreen(...route);

    expect(await screen.findByText(content)).toBeOnTheScreen();
  },
);

it("resets only the invalid setting", async () => {
  const app = await setUpApp({
    storedRecords: { settings: { theme: "dark", textScale: 40 } },
  });

  await app.launch();

  expect(await screen.findByText(/^الجماهير/)).toHaveStyle({
    color: "#F7F5F0",
    fontSize: 17,
  });
});

it("reads the news when the disk is full", async () => {
  const app = await setUpApp();
  app.storage.isFull = true;

  await app.launch();
  await tapLabel(LEAD_TITLE);

  expect(await screen.findByText(/^افتُتح صباح اليوم/)).toBeOnTheScreen();
});
