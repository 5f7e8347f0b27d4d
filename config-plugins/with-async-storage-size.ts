import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins";

/** Raises the size limit of AsyncStorage on Android, which defaults to 6 MB. */
const withAsyncStorageSize: ConfigPlugin<number> = (config, sizeMb) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(sizeMb),
      );
    return gradleConfig;
  });

export default withAsyncStorageSize;
