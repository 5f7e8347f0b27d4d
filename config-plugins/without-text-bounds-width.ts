import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidStyles,
} from "expo/config-plugins";

const TEXT_VIEW_STYLE = {
  name: "AppTextView",
  parent: "Widget.AppCompat.TextView",
};

/**
 * From Android 15, TextView wraps by the glyphs' ink bounds, while React Native
 * sizes the view by their advances. A label that ends in an overhanging letter
 * such as «ر» then loses its last word. This restores wrapping by advances.
 */
const withoutTextBoundsWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const styles = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    stylesConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:textViewStyle",
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return stylesConfig;
  });

export default withoutTextBoundsWidth;
