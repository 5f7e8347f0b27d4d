import { screen } from "@testing-library/react-native";

import { DATA_SCREENS } from "../faults/data-screens";
import { advanceTime, setUpApp } from "../support/render-app";
import { getCommitCount } from "../support/render-strictly";

// The navigators are included. A commit limit leaves room for React to batch
// differently on a busy machine.
const BUDGETS = {
  Home: { maxViewCount: 205, maxCommitCount: 13 },
  Article: { maxViewCount: 75, maxCommitCount: 8 },
  "Region news": { maxViewCount: 145, maxCommitCount: 14 },
  Opinion: { maxViewCount: 230, maxCommitCount: 15 },
  Video: { maxViewCount: 135, maxCommitCount: 14 },
  Currency: { maxViewCount: 105, maxCommitCount: 7 },
  Weather: { maxViewCount: 330, maxCommitCount: 7 },
};

/** Opens dataScreen from storage alone, so that no response races with a render. */
async function measureOpening({ route, content }) {
  const app = await setUpApp();
  await app.launchScreen(...route);
  await screen.findByText(content);
  await advanceTime(1000);
  app.api.setFault({ type: "hang" });

  await app.launchScreen(...route);
  await screen.findByText(content);
  await advanceTime(1000);

  const views = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === "string",
  );
  return { viewCount: views.length, commitCount: getCommitCount() };
}

describe.each(Object.entries(BUDGETS))("opening %s", (name, budget) => {
  let measurement;

  beforeEach(async () => {
    measurement ??= await measureOpening(
      DATA_SCREENS.find((dataScreen) => dataScreen.name === name),
    );
  });

  it(`mounts at most ${budget.maxViewCount} native views`, () => {
    expect(measurement.viewCount).toBeLessThanOrEqual(budget.maxViewCount);
  });

  it(`takes at most ${budget.maxCommitCount} commits`, () => {
    expect(measurement.commitCount).toBeLessThanOrEqual(budget.maxCommitCount);
  });
});
