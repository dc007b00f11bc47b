const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const ATTRIBUTE_NAME = 'colorAccent';

function createColorAction(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: ATTRIBUTE_NAME, value }),
  });
}

function addThemeAttribute(config) {
  const modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: ATTRIBUTE_NAME,
    value: `@color/${ATTRIBUTE_NAME}`,
  });
  return { ...config, modResults };
}

/**
 * Tints Android's date and time dialogs and text selection handles. The date picker's own plugin
 * derives from a light theme, which would keep its dialog light in dark mode.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorAction(light)],
    [withAndroidColorsNight, createColorAction(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);
};
