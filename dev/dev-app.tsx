import type { ReactElement } from "react";
import { View } from "react-native";

import { App } from "@/app";

import { createDevDependencies } from "./create-dev-dependencies";
import { createFakePushGateway } from "./fakes/fake-push-gateway";

const dependencies = {
  ...createDevDependencies(),
  pushGateway: createFakePushGateway(),
};

// react-native-web takes its direction from this prop, which phones ignore.
const BROWSER_DIRECTION = { dir: "rtl" };

export function DevApp(): ReactElement {
  return (
    <View {...BROWSER_DIRECTION} style={{ flex: 1 }}>
      <App dependencies={dependencies} />
    </View>
  );
}
