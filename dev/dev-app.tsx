import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { App } from "@/app";

import {
  createDevDependencies,
  getFakeApiUrl,
} from "./create-dev-dependencies";
import { FakeNotificationBanner } from "./fakes/fake-notification-banner";
import { createFakePushGateway } from "./fakes/fake-push-gateway";
import { pollAdminPush } from "./fakes/poll-admin-push";

declare global {
  /** Playwright sets this to false, for a build without push credentials. */
  var isFakePushConfigured: boolean | undefined;
}

const devDependencies = createDevDependencies();
const fakeApiUrl = getFakeApiUrl();
const pushGateway = createFakePushGateway(fakeApiUrl);
pushGateway.isConfigured = globalThis.isFakePushConfigured ?? true;
// The admin page's initial value, until the first poll arrives.
pushGateway.permission = "granted";
const dependencies = { ...devDependencies, pushGateway };

// react-native-web takes its direction from this prop, which phones ignore.
const BROWSER_DIRECTION = { dir: "rtl" };

export function DevApp(): ReactElement {
  useEffect(() => {
    if (dependencies.sources.contentApiUrl)
      return pollAdminPush(fakeApiUrl, pushGateway);
  }, []);

  return (
    <View {...BROWSER_DIRECTION} style={{ flex: 1 }}>
      <App dependencies={dependencies} />
      <FakeNotificationBanner gateway={pushGateway} />
    </View>
  );
}
