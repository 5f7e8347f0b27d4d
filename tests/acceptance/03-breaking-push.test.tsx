import { screen } from "@testing-library/react-native";

import {
  listNotificationTitles,
  renderAppWithPush,
  tapNotification,
} from "../support/push-actions";
import { LEAD_TITLE } from "../support/reader-actions";
import { setAppState } from "../support/render-app";

async function publishInBackground() {
  const app = await renderAppWithPush();
  await setAppState("background");
  app.api.publishBreakingItem({ articleId: "a-1001", title: "افتتاح الجسر" });
  return app;
}

it("delivers exactly one notification for a breaking item", async () => {
  const app = await publishInBackground();

  expect(listNotificationTitles(app)).toEqual(["افتتاح الجسر"]);
});

it("opens the article when the notification is tapped", async () => {
  const app = await publishInBackground();

  await tapNotification(app);
  await setAppState("active");

  expect(
    await screen.findByRole("heading", { name: LEAD_TITLE }),
  ).toBeOnTheScreen();
});
