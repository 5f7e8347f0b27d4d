// Expo transpiles this file only. tsx loads the TypeScript files that it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createBaseConfig } from "../app.config";
import { PUBLISHER } from "../publisher.config";

export default {
  ...createBaseConfig(".."),
  // Expo Go requests the icon from Metro, by a URL that cannot leave dev/.
  icon: undefined,
  platforms: ["android", "ios", "web"],
  web: {
    output: "single",
    name: PUBLISHER.name,
    lang: "ar",
    dir: "rtl",
    favicon: "../assets/brand/favicon.png",
  },
} satisfies ExpoConfig;
