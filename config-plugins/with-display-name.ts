import {
  AndroidConfig,
  type ConfigPlugin,
  withInfoPlist,
  withStringsXml,
} from "expo/config-plugins";

/** Sets the name under the app's icon, for every system language. */
const withDisplayName: ConfigPlugin<string> = (config, displayName) => {
  const configWithAndroidName = withStringsXml(config, (stringsConfig) => {
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(
      [{ $: { name: "app_name" }, _: displayName }],
      stringsConfig.modResults,
    );
    return stringsConfig;
  });
  return withInfoPlist(configWithAndroidName, (plistConfig) => {
    plistConfig.modResults.CFBundleDisplayName = displayName;
    return plistConfig;
  });
};

export default withDisplayName;
