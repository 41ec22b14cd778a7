import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { Styles } = AndroidConfig;

/** Keeps Android light in dark mode. Forced darkening would swap filled and empty shapes. */
const withLightAndroidTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const appTheme = Styles.getAppThemeGroup();
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: appTheme,
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    Styles.getStyleParent(mod.modResults, appTheme)!.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });

export default withLightAndroidTheme;
