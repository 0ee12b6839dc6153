const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const NAME = 'colorAccent';

const assignColor = (value) => (mod) => {
  mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
    name: NAME,
    value,
  });
  return mod;
};

/** Replaces AppCompat's teal in the date and time dialogs and in text selection. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, assignColor(light));
  config = withAndroidColorsNight(config, assignColor(dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    });
    return mod;
  });
};
