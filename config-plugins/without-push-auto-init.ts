import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from "expo/config-plugins";

/**
 * Stops Firebase Cloud Messaging from registering the device at launch. It then
 * registers only when the app requests a token, after the reader opts in.
 */
const withoutPushAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(
        manifestConfig.modResults,
      ),
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return manifestConfig;
  });

export default withoutPushAutoInit;
