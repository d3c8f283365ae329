import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';
const { Colors, Styles } = AndroidConfig;

/**
 * Tints system alerts and date dialogs, which are teal by default. The date picker's own plugin is
 * not used, because it forces a light dialog in dark mode.
 */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  const configWithLight = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: colors.light });
    return modConfig;
  });

  const configWithDark = withAndroidColorsNight(configWithLight, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: colors.dark });
    return modConfig;
  });

  return withAndroidStyles(configWithDark, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
