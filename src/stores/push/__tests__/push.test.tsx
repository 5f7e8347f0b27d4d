import { waitFor } from "@testing-library/react-native";

import {
  expectServerTokens,
  listNotificationTitles,
  tapNotification,
} from "../../../../tests/support/push-actions";
import { setAppState, setUpApp } from "../../../../tests/support/render-app";
import { startRuntime } from "../../../../tests/support/start-runtime";
import {
  disablePush,
  enablePush,
  startPushSynchronization,
  synchronizePush,
} from "../push-registration";
import { subscribeToPushes } from "../receive-push";

const TOKEN = "fake-device-token";
const PAYLOAD = { type: "breaking", articleId: "a-1001", title: "الجسر" };
const UNAVAILABLE = { type: "status", status: 503 };

/** Starts push as the app's shell does. openedIds receives each tapped article. */
async function launchPush(app) {
  const runtime = await startRuntime(app);
  const openedIds = [];
  startPushSynchronization(runtime);
  subscribeToPushes(runtime, (articleId) => openedIds.push(articleId));
  return { app, runtime, openedIds };
}

async function launchWithPushEnabled() {
  const launch = await launchPush(await setUpApp());
  await enablePush(launch.runtime);
  await synchronizePush(launch.runtime);
  return launch;
}

function waitForFailure(app) {
  return waitFor(async () =>
    expect(String(await app.logger.readLines())).toContain(
      "push_synchronization_failed",
    ),
  );
}

describe("registration", () => {
  it("retries a failed registration on the next launch", async () => {
    const { app, runtime } = await launchPush(await setUpApp());
    app.api.setFault(UNAVAILABLE, "push-tokens");
    await enablePush(runtime);
    await waitForFailure(app);
    app.api.clearFaults();

    await launchPush(app);

    await expectServerTokens(app, [TOKEN]);
  });

  it("sends an unchanged token only once", async () => {
    const { app } = await launchWithPushEnabled();

    await synchronizePush((await launchPush(app)).runtime);

    expect(
      app.api.requests.filter(({ method }) => method === "POST"),
    ).toHaveLength(1);
  });

  it("replaces a changed token on the server", async () => {
    const { app } = await launchWithPushEnabled();

    app.pushGateway.changeToken("new:token/+=");

    await expectServerTokens(app, ["new:token/+="]);
  });

  it("retries a failed unregistration on the next launch", async () => {
    const { app, runtime } = await launchWithPushEnabled();
    app.api.setFault(UNAVAILABLE, "push-tokens");
    disablePush(runtime);
    await waitForFailure(app);
    app.api.clearFaults();

    await launchPush(app);

    await expectServerTokens(app, []);
  });

  it("unregisters a token whose registration response was lost", async () => {
    const { app, runtime } = await launchPush(await setUpApp());
    app.api.setFault({ type: "lost-response", requestCount: 1 }, "push-tokens");
    await enablePush(runtime);
    await waitForFailure(app);
    await expectServerTokens(app, [TOKEN]);

    disablePush(runtime);

    await expectServerTokens(app, []);
  });

  it("unregisters when the reader revokes the permission", async () => {
    const { app } = await launchWithPushEnabled();

    await setAppState("background");
    app.pushGateway.permission = "denied";
    await setAppState("active");

    await expectServerTokens(app, []);
  });
});

describe("a foreground message", () => {
  it("is shown once per article", async () => {
    const { app } = await launchWithPushEnabled();

    app.pushGateway.deliverPayload(PAYLOAD);
    app.pushGateway.deliverPayload({ ...PAYLOAD, title: "تحديث" });

    expect(listNotificationTitles(app)).toEqual(["الجسر"]);
  });

  it("is not shown again after a restart", async () => {
    const { app, runtime } = await launchWithPushEnabled();
    app.pushGateway.deliverPayload(PAYLOAD);
    await synchronizePush(runtime);

    await launchPush(app);
    app.pushGateway.deliverPayload(PAYLOAD);

    expect(listNotificationTitles(app)).toEqual(["الجسر"]);
  });

  it.each([
    ["no payload", null],
    ["another type", { ...PAYLOAD, type: "promotion" }],
    ["no articleId", { ...PAYLOAD, articleId: undefined }],
    ["a blank title", { ...PAYLOAD, title: " " }],
  ])("is not shown with %s", async (_, payload) => {
    const { app } = await launchWithPushEnabled();

    app.pushGateway.deliverPayload(payload);

    expect(listNotificationTitles(app)).toEqual([]);
  });

  it("is not shown after the reader turns notifications off", async () => {
    const { app, runtime } = await launchWithPushEnabled();
    disablePush(runtime);

    app.pushGateway.deliverPayload(PAYLOAD);

    expect(listNotificationTitles(app)).toEqual([]);
  });
});

describe("a tap", () => {
  const TAP = { notificationId: "1", payload: PAYLOAD };

  it("opens the article after the reader turns notifications off", async () => {
    const { app, runtime, openedIds } = await launchWithPushEnabled();
    app.pushGateway.deliverPayload(PAYLOAD);
    disablePush(runtime);

    await tapNotification(app);

    expect(openedIds).toEqual(["a-1001"]);
  });

  it("opens the article for a reader who enabled notifications in release 1.0", async () => {
    const app = await setUpApp({
      storedRecords: {
        "push-registration": { breakingPush: true, hasSeenExplanation: true },
      },
    });
    app.pushGateway.tapNotification(TAP);

    expect((await launchPush(app)).openedIds).toEqual(["a-1001"]);
  });

  it("is ignored if the reader has only declined the explanation", async () => {
    const app = await setUpApp();
    app.pushGateway.tapNotification(TAP);

    expect((await launchPush(app)).openedIds).toEqual([]);
  });

  it("is ignored when the system reports it again on a later launch", async () => {
    const { app, runtime } = await launchWithPushEnabled();
    app.pushGateway.tapNotification(TAP);
    await synchronizePush(runtime);
    const { openedIds } = await launchPush(app);

    app.pushGateway.tapNotification(TAP);

    expect(openedIds).toEqual([]);
  });

  it("opens nothing when its payload is invalid", async () => {
    const { app, openedIds } = await launchWithPushEnabled();

    app.pushGateway.tapNotification({
      ...TAP,
      payload: { ...PAYLOAD, type: "promotion" },
    });

    expect(openedIds).toEqual([]);
  });
});
