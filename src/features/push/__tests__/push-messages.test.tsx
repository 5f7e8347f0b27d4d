import { act, screen } from "@testing-library/react-native";

import {
  listNotificationTitles,
  PUSH_SWITCH,
  renderAppWithPush,
  tapNotification,
} from "../../../../tests/support/push-actions";
import { LEAD_TITLE, tap } from "../../../../tests/support/reader-actions";
import { setAppState, setUpApp } from "../../../../tests/support/render-app";

const PAYLOAD = { type: "breaking", articleId: "a-1001", title: "الجسر" };

const deliverPayload = (app, payload) =>
  act(async () => app.pushGateway.deliverPayload(payload));
const findHeadline = () => screen.findByRole("link", { name: LEAD_TITLE });
const findArticle = () => screen.findByRole("heading", { name: LEAD_TITLE });

async function launchByNotification() {
  const app = await renderAppWithPush();
  screen.unmount();
  await deliverPayload(app, PAYLOAD);
  const notification = await tapNotification(app);
  await app.launch();
  await findArticle();
  return { app, notification };
}

describe("a foreground message", () => {
  it("is shown once per article", async () => {
    const app = await renderAppWithPush();

    await deliverPayload(app, PAYLOAD);
    await deliverPayload(app, { ...PAYLOAD, title: "تحديث" });

    expect(listNotificationTitles(app)).toEqual(["الجسر"]);
  });

  it("is not shown again after a restart", async () => {
    const app = await renderAppWithPush();
    await deliverPayload(app, PAYLOAD);

    await app.launch();
    await findHeadline();
    await deliverPayload(app, PAYLOAD);

    expect(listNotificationTitles(app)).toEqual(["الجسر"]);
  });

  it("is not shown when its payload is invalid", async () => {
    const app = await renderAppWithPush();

    await deliverPayload(app, null);
    await deliverPayload(app, { ...PAYLOAD, type: "promotion" });
    await deliverPayload(app, { ...PAYLOAD, articleId: undefined });
    await deliverPayload(app, { ...PAYLOAD, title: " " });

    expect(listNotificationTitles(app)).toEqual([]);
  });

  it("is not shown after the reader turns notifications off", async () => {
    const app = await renderAppWithPush();
    await tap("switch", PUSH_SWITCH);

    await deliverPayload(app, PAYLOAD);

    expect(listNotificationTitles(app)).toEqual([]);
  });

  it("refreshes the breaking bar before the next poll", async () => {
    const app = await renderAppWithPush();

    app.api.publishBreakingItem({ articleId: "a-1001", title: "الجسر" });

    expect(
      await screen.findByRole("link", { name: "عاجل: الجسر" }),
    ).toBeOnTheScreen();
  });
});

describe("a tap", () => {
  it("opens the article over the one being read", async () => {
    const app = await renderAppWithPush();
    await tap("button", "رجوع");
    await tap("link", LEAD_TITLE);
    await findArticle();
    await deliverPayload(app, { ...PAYLOAD, articleId: "a-1002" });

    await tapNotification(app);
    await screen.findByRole("heading", { name: /^الجماهير تعود/ });
    await tap("button", "رجوع");

    expect(await findArticle()).toBeOnTheScreen();
  });

  it("opens the article after the reader turns notifications off", async () => {
    const app = await renderAppWithPush();
    await deliverPayload(app, PAYLOAD);
    await tap("switch", PUSH_SWITCH);

    await tapNotification(app);

    expect(await findArticle()).toBeOnTheScreen();
  });

  it("opens the article for a reader who enabled notifications in release 1.0", async () => {
    const app = await setUpApp({
      storedRecords: {
        "push-registration": { breakingPush: true, hasSeenExplanation: true },
      },
    });
    app.pushGateway.tapNotification({ notificationId: "1", payload: PAYLOAD });

    await app.launch();

    expect(await findArticle()).toBeOnTheScreen();
  });

  it("is ignored if the reader has only declined the explanation", async () => {
    const app = await setUpApp();
    app.pushGateway.tapNotification({ notificationId: "1", payload: PAYLOAD });

    await app.launch();

    expect(await findHeadline()).toBeOnTheScreen();
  });

  it("opens the article over Home on a cold start", async () => {
    await launchByNotification();

    await tap("button", "رجوع");

    expect(await findHeadline()).toBeOnTheScreen();
  });

  it("is ignored when the system reports it again on a later launch", async () => {
    const { app, notification } = await launchByNotification();
    screen.unmount();

    app.pushGateway.tapNotification(notification);
    await app.launch();

    expect(await findHeadline()).toBeOnTheScreen();
  });

  it("is ignored when the system reports it again after an erase", async () => {
    const { app, notification } = await launchByNotification();
    await tap("button", "رجوع");
    await tap("button", "الإعدادات");
    await tap("button", "محو كل بياناتي");
    await tap("button", "محو نهائي");
    await screen.findByText(/^مُحيت كل بياناتك/);

    await act(async () => app.pushGateway.tapNotification(notification));

    expect(await findHeadline()).toBeOnTheScreen();
  });

  it("opens nothing when its payload is invalid", async () => {
    const app = await renderAppWithPush();
    await setAppState("background");
    await deliverPayload(app, { ...PAYLOAD, type: "promotion" });

    await tapNotification(app);

    expect(screen.getByRole("switch", { name: PUSH_SWITCH })).toBeOnTheScreen();
  });
});
