import { act, screen } from "@testing-library/react-native";

import {
  listNotificationTitles,
  renderAppWithPush,
  tapNotification,
} from "../support/push-actions";
import { LEAD_TITLE } from "../support/reader-actions";
import { setAppState } from "../support/render-app";

const ITEM = { articleId: "a-1001", title: "افتتاح الجسر" };

/** The fake API pushes each article once, so this stands for one that does not. */
function repeatPush(app) {
  return act(async () =>
    app.pushGateway.deliverPayload({ type: "breaking", ...ITEM }),
  );
}

async function publishInBackground() {
  const app = await renderAppWithPush();
  await setAppState("background");
  app.api.publishBreakingItem(ITEM);
  return app;
}

it("delivers exactly one notification for a breaking item", async () => {
  const app = await publishInBackground();

  expect(listNotificationTitles(app)).toEqual(["افتتاح الجسر"]);
});

it("delivers no second notification when the push repeats after the tap", async () => {
  const app = await publishInBackground();
  await tapNotification(app);
  await setAppState("active");

  await repeatPush(app);

  expect(listNotificationTitles(app)).toEqual([]);
});

it("opens the article when the notification is tapped", async () => {
  const app = await publishInBackground();

  await tapNotification(app);
  await setAppState("active");

  expect(
    await screen.findByRole("heading", { name: LEAD_TITLE }),
  ).toBeOnTheScreen();
});
