import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_VIEW = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * React Native measures text by its letters' advances, but Android 15 breaks lines by their ink, which can be wider.
 * A label's last word then wraps out of sight.
 */
const withAdvanceTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const item of [
      { parent: TEXT_VIEW, name: 'android:useBoundsForWidth', value: 'false' },
      { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_VIEW.name}` },
    ]) {
      mod.modResults = assignStylesValue(mod.modResults, { add: true, ...item });
    }
    return mod;
  });

export default withAdvanceTextWidth;
