import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { openVerifyScreen, submitClaim } from "../support/verify-actions";

const CLAIM_OF_20_CHARACTERS = "أغلق جسر النيل اليوم";

it("queues a claim in airplane mode and shows its reference code on reconnect", async () => {
  const app = await renderApp({ isOnline: false });
  await openVerifyScreen();
  await submitClaim(CLAIM_OF_20_CHARACTERS);
  expect(await screen.findByText("في انتظار الاتصال")).toBeOnTheScreen();

  await app.setIsOnline(true);

  expect(await screen.findByText("تم الإرسال")).toBeOnTheScreen();
  expect(app.api.verifyRequests).toMatchObject([
    { body: { claimText: CLAIM_OF_20_CHARACTERS } },
  ]);
  const [{ serverRef }] = app.api.verifyRequests;
  expect(screen.getByText(new RegExp(serverRef))).toBeOnTheScreen();
});
