import { screen, waitFor } from "@testing-library/react-native";

import { tapLabel } from "../support/reader-actions";
import { setUpApp, START_TIME } from "../support/render-app";
import { DATA_SCREENS } from "./data-screens";
import { FAILURES, waitForFailure, openWithFault } from "./fault-cases";

const TWO_DAYS_MS = 48 * 60 * 60_000;
const BANNERS = {
  connection: /^غير متصل – آخر تحديث/,
  server: /^تعذّر التحديث – آخر تحديث/,
};

describe.each(DATA_SCREENS.filter(({ cacheKey }) => cacheKey))(
  "$name with a two-day-old cache",
  (dataScreen) => {
    const { cacheKey, content } = dataScreen;
    let cachedText;

    async function recordCache() {
      const app = await setUpApp();
      await openWithFault(app, dataScreen);
      await waitFor(() => expect(app.storage.values.has(cacheKey)).toBe(true));
      screen.unmount();
      return app.storage.values.get(cacheKey);
    }

    async function setUpAppWithCache() {
      cachedText ??= await recordCache();
      jest.setSystemTime(START_TIME + TWO_DAYS_MS);
      const app = await setUpApp();
      app.storage.values.set(cacheKey, cachedText);
      return app;
    }

    const readCached = (text) => JSON.parse(text).data;

    async function waitForRefresh({ storage }) {
      await waitFor(() =>
        expect(
          readCached(storage.values.get(cacheKey)).fetchedAt,
        ).toBeGreaterThanOrEqual(START_TIME + TWO_DAYS_MS),
      );
    }

    it.each(FAILURES)(
      "keeps the content under a banner after %s, until Retry",
      async (_, fault, cause) => {
        const app = await setUpAppWithCache();
        await openWithFault(app, dataScreen, fault);

        await waitForFailure(app, BANNERS[cause], fault);
        expect(screen.getByText(content)).toBeOnTheScreen();
        expect(readCached(app.storage.values.get(cacheKey)).value).toEqual(
          readCached(cachedText).value,
        );

        app.api.clearFaults();
        await tapLabel("إعادة المحاولة");
        await waitFor(() =>
          expect(screen.queryByText(BANNERS[cause])).not.toBeOnTheScreen(),
        );
      },
    );

    it("keeps the content when one record is malformed", async () => {
      const app = await setUpAppWithCache();

      await openWithFault(app, dataScreen, { type: "one-malformed" });

      if (dataScreen.isSingleRecord) await screen.findByText(BANNERS.server);
      else await waitForRefresh(app);
      expect(await screen.findByText(content)).toBeOnTheScreen();
    });

    it("refreshes from a spec-only server", async () => {
      const app = await setUpAppWithCache();
      app.api.setSpecOnly(true);

      await openWithFault(app, dataScreen);

      await waitForRefresh(app);
      expect(await screen.findByText(content)).toBeOnTheScreen();
    });

    if (dataScreen.emptyTitle) {
      it("shows the empty state when the publisher has removed everything", async () => {
        await openWithFault(await setUpAppWithCache(), dataScreen, {
          type: "empty",
        });

        expect(
          await screen.findByText(dataScreen.emptyTitle),
        ).toBeOnTheScreen();
      });
    }
  },
);
