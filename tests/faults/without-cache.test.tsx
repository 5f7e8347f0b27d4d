import { screen } from "@testing-library/react-native";

import { tapLabel } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import { DATA_SCREENS } from "./data-screens";
import { FAILURES, waitForFailure, openWithFault } from "./fault-cases";

describe.each(DATA_SCREENS)("$name without a cache", (dataScreen) => {
  const titles = {
    connection: dataScreen.connectionTitle ?? "لا يوجد اتصال بالإنترنت",
    server: "تعذّر التحميل",
  };

  it.each(FAILURES)(
    "names the cause of %s, and recovers on Retry",
    async (_, fault, cause) => {
      const app = await setUpApp();
      await openWithFault(app, dataScreen, fault);
      await waitForFailure(app, titles[cause], fault);

      app.api.clearFaults();
      await tapLabel("إعادة المحاولة");

      expect(await screen.findByText(dataScreen.content)).toBeOnTheScreen();
    },
  );

  it("loses no more than the one malformed record", async () => {
    await openWithFault(await setUpApp(), dataScreen, {
      type: "one-malformed",
    });

    const expectedText = dataScreen.isSingleRecord
      ? titles.server
      : dataScreen.content;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("works against a spec-only server", async () => {
    const app = await setUpApp();
    app.api.setSpecOnly(true);

    await openWithFault(app, dataScreen);

    expect(await screen.findByText(dataScreen.content)).toBeOnTheScreen();
  });
});

it.each(DATA_SCREENS.filter(({ emptyTitle }) => emptyTitle))(
  "$name shows its empty state for an empty list",
  async (dataScreen) => {
    await openWithFault(await setUpApp(), dataScreen, { type: "empty" });

    expect(await screen.findByText(dataScreen.emptyTitle)).toBeOnTheScreen();
  },
);

it("refuses a response over 5 MB", async () => {
  await openWithFault(await setUpApp(), DATA_SCREENS[0], { type: "oversized" });

  expect(await screen.findByText("تعذّر التحميل")).toBeOnTheScreen();
});
