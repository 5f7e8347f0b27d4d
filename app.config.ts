// Expo transpiles this file only. tsx loads the TypeScript files that it imports.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { PUBLISHER } from "./publisher.config";
import { THEME_COLORS } from "./src/theme/colors";

/** Both stores reject an upload whose build number is not higher than the last. */
const BUILD_NUMBER = 2;
const ASYNC_STORAGE_SIZE_MB = 64;

const SOURCE_URL_VARIABLES = [
  "EXPO_PUBLIC_WORDPRESS_URL",
  "EXPO_PUBLIC_CONTENT_API_URL",
];

// The native template and the libraries' manifests request these by default.
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

// The required-reason APIs that React Native and the native modules call.
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
};

// A verify request holds the claim and, optionally, the reader's contact details.
const VERIFY_REQUEST_DATA_TYPES = [
  "NSPrivacyCollectedDataTypeOtherUserContent",
  "NSPrivacyCollectedDataTypeName",
  "NSPrivacyCollectedDataTypePhoneNumber",
  "NSPrivacyCollectedDataTypeEmailAddress",
];
const PUSH_TOKEN_DATA_TYPE = "NSPrivacyCollectedDataTypeDeviceID";

/**
 * Builds the config that the production and dev project roots share.
 * repositoryRoot is relative to the project root that evaluates the config.
 */
export function createBaseConfig(repositoryRoot: string): ExpoConfig {
  const assetDirectory = `${repositoryRoot}/assets/brand`;
  const pluginDirectory = `${repositoryRoot}/config-plugins`;
  const { light, dark } = THEME_COLORS;
  return {
    // Expo derives the native project names from name, so it is ASCII. Readers
    // see PUBLISHER.name instead.
    name: "Mogran",
    slug: "mogran",
    scheme: PUBLISHER.linkScheme,
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    android: {
      package: PUBLISHER.applicationId,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: light.primary,
      },
    },
    ios: {
      bundleIdentifier: PUBLISHER.applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        CFBundleDevelopmentRegion: "ar",
        RCTAsyncStorageExcludeFromBackup: true,
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
          ([apiType, reasons]) => ({
            NSPrivacyAccessedAPIType: apiType,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
        NSPrivacyCollectedDataTypes: [
          ...VERIFY_REQUEST_DATA_TYPES,
          PUSH_TOKEN_DATA_TYPE,
        ].map((dataType) => ({
          NSPrivacyCollectedDataType: dataType,
          NSPrivacyCollectedDataTypeLinked: dataType !== PUSH_TOKEN_DATA_TYPE,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: [
            "NSPrivacyCollectedDataTypePurposeAppFunctionality",
          ],
        })),
      },
    },
    // Expo Go reads these two keys; a native build reads the plugin's options.
    extra: { supportsRTL: true, forcesRTL: true },
    plugins: [
      [
        "expo-localization",
        { supportsRTL: true, forcesRTL: true, supportedLocales: ["ar"] },
      ],
      [
        "expo-notifications",
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: light.breaking,
          defaultChannel: "breaking-news",
        },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 128,
          backgroundColor: light.background,
          dark: {
            image: `${assetDirectory}/splash-icon.png`,
            backgroundColor: dark.background,
          },
        },
      ],
      [
        "expo-video",
        { supportsBackgroundPlayback: false, supportsPictureInPicture: false },
      ],
      [
        "expo-build-properties",
        {
          // Readers download the APK over costly links, and to ARM phones.
          android: {
            buildArchs: ["armeabi-v7a", "arm64-v8a"],
            enableMinifyInReleaseBuilds: true,
            enableShrinkResourcesInReleaseBuilds: true,
            // Compresses the native libraries.
            useLegacyPackaging: true,
          },
        },
      ],
      [`${pluginDirectory}/with-display-name.ts`, PUBLISHER.name],
      [`${pluginDirectory}/with-async-storage-size.ts`, ASYNC_STORAGE_SIZE_MB],
      `${pluginDirectory}/without-push-auto-init.ts`,
      `${pluginDirectory}/without-text-bounds-width.ts`,
    ],
  };
}

export default function createProductionConfig(): ExpoConfig {
  const names = SOURCE_URL_VARIABLES.filter((name) => process.env[name]);
  if (names.length === 0)
    throw new Error(`${SOURCE_URL_VARIABLES.join(" or ")} must be set`);

  for (const name of names) {
    const url = process.env[name] ?? "";
    if (!/^https:\/\/[^\s?#]+$/.test(url) || !URL.canParse(url)) {
      throw new Error(
        `${name} must be an HTTPS URL without a query, received "${url}"`,
      );
    }
  }
  return createBaseConfig(".");
}
