import { screen } from "@testing-library/react-native";

import { LEAD_TITLE, tap } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";

async function launchWithBreakingItem() {
  const app = await setUpApp();
  app.api.publishBreakingItem({
    articleId: "a-1001",
    title: "افتتاح الجسر",
    expiresAt: "2027-01-10T14:08:00Z",
  });
  await app.launch();
}

it("shows the live breaking item in a red bar", async () => {
  await launchWithBreakingItem();

  expect(await screen.findByText("افتتاح الجسر")).toBeOnTheScreen();
  expect(screen.getByTestId("breaking-bar")).toHaveStyle({
    backgroundColor: "#B00E18",
  });
});

it("opens the article when the bar is tapped", async () => {
  await launchWithBreakingItem();

  await tap("link", "عاجل: افتتاح الجسر");

  expect(
    await screen.findByRole("heading", { name: LEAD_TITLE }),
  ).toBeOnTheScreen();
});
