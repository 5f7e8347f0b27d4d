import { screen, waitFor } from "@testing-library/react-native";

import { tapLabel } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import { DATA_SCREENS } from "./data-screens";
import {
  BANNERS,
  FAILURE_TITLES,
  openWithFault,
  reopenWithFault,
  waitForFailure,
} from "./fault-cases";

const REFUSAL = { type: "refusal" };
const UNAVAILABLE = { type: "status", status: 503 };
const STORED_SCREENS = DATA_SCREENS.filter(({ cacheKey }) => cacheKey);

describe.each(DATA_SCREENS)("$name on a new phone", (dataScreen) => {
  it("loads on Retry after a refusal", async () => {
    const app = await openWithFault(dataScreen, REFUSAL);
    await waitForFailure(
      app,
      dataScreen.connectionTitle ?? FAILURE_TITLES.connection,
    );
    app.api.clearFaults();

    await tapLabel("إعادة المحاولة");

    expect(await screen.findByText(dataScreen.content)).toBeOnTheScreen();
  });

  it("loses no more than the one malformed record", async () => {
    await openWithFault(dataScreen, { type: "one-malformed" });

    const expectedText = dataScreen.isSingleRecord
      ? FAILURE_TITLES.server
      : dataScreen.content;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("loads from a spec-only server", async () => {
    const app = await setUpApp();
    app.api.setSpecOnly(true);

    await openWithFault(dataScreen, undefined, app);

    expect(await screen.findByText(dataScreen.content)).toBeOnTheScreen();
  });
});

describe.each(STORED_SCREENS)(
  "$name with a two-day-old cache",
  (dataScreen) => {
    it("keeps the content under a banner after a 503", async () => {
      const app = await reopenWithFault(dataScreen, UNAVAILABLE);

      await waitForFailure(app, BANNERS.server);

      expect(screen.getByText(dataScreen.content)).toBeOnTheScreen();
    });

    it("removes the banner when Retry succeeds", async () => {
      const app = await reopenWithFault(dataScreen, REFUSAL);
      await waitForFailure(app, BANNERS.connection);
      app.api.clearFaults();

      await tapLabel("إعادة المحاولة");

      await waitFor(() =>
        expect(screen.queryByText(BANNERS.connection)).not.toBeOnTheScreen(),
      );
    });
  },
);

it.each(DATA_SCREENS.filter(({ emptyTitle }) => emptyTitle))(
  "$name shows its empty state when the publisher has removed everything",
  async (dataScreen) => {
    await reopenWithFault(dataScreen, { type: "empty" });

    expect(await screen.findByText(dataScreen.emptyTitle)).toBeOnTheScreen();
  },
);
