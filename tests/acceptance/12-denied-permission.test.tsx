import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { tap } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";

async function denyPermissionAndOpenSettings() {
  const app = await setUpApp({ storedRecords: { "push-registration": {} } });
  app.pushGateway.promptAnswer = "denied";
  await app.launch();
  await tap("button", "تفعيل الإشعارات");
  await tap("button", "الإعدادات");
}

it("shows the system-disabled message on the toggle", async () => {
  await denyPermissionAndOpenSettings();

  expect(
    await screen.findByRole("switch", {
      name: "إشعارات الأخبار العاجلة، معطّلة في إعدادات النظام",
    }),
  ).not.toBeChecked();
});

it("links to the system settings", async () => {
  await denyPermissionAndOpenSettings();

  await tap("button", "فتح إعدادات النظام");

  expect(openSettings).toHaveBeenCalledTimes(1);
});
