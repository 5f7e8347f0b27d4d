import { registerRootComponent } from "expo";

import { prepareNativeUi } from "@/platform/prepare-native-ui";

import { DevApp } from "./dev-app";

prepareNativeUi();
registerRootComponent(DevApp);
