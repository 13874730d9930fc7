import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const name = 'colorAccent';

/** Android draws its date and time dialogs, and the text cursor, in the theme's accent, which is teal unless set. */
const withDialogColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  for (const [withColors, value] of [
    [withAndroidColors, light],
    [withAndroidColorsNight, dark],
  ] as const) {
    config = withColors(config, (mod) => {
      mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, { name, value });
      return mod;
    });
  }
  return withAndroidStyles(config, (mod) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent,
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
};

export default withDialogColor;
