import { screen } from "@testing-library/react-native";

import { DATA_SCREENS } from "./data-screens";
import {
  BANNERS,
  FAILURE_TITLES,
  openWithFault,
  reopenWithFault,
  waitForFailure,
} from "./fault-cases";

// Every screen loads through the same client and hook, so one covers them.
const CURRENCY = DATA_SCREENS.find(({ name }) => name === "Currency");

describe.each([
  ["a refusal", { type: "refusal" }, "connection"],
  ["a hang", { type: "hang" }, "connection"],
  ["a captive portal", { type: "captive-portal" }, "connection"],
  ["a 503", { type: "status", status: 503 }, "server"],
  ["a 429", { type: "status", status: 429 }, "server"],
  ["truncated JSON", { type: "truncated-json" }, "server"],
  ["malformed records", { type: "all-malformed" }, "server"],
  ["a response over 5 MB", { type: "oversized" }, "server"],
])("after %s", (_, fault, cause) => {
  it(`names the ${cause} as the cause`, async () => {
    const app = await openWithFault(CURRENCY, fault);

    await waitForFailure(app, FAILURE_TITLES[cause], fault);

    expect(screen.getByText(FAILURE_TITLES[cause])).toBeOnTheScreen();
  });

  it("keeps the stored content for an offline launch", async () => {
    const app = await reopenWithFault(CURRENCY, fault);
    await waitForFailure(app, BANNERS[cause], fault);
    await app.setIsOnline(false);

    await app.launchScreen(...CURRENCY.route);

    expect(await screen.findByText(CURRENCY.content)).toBeOnTheScreen();
  });
});
