const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/**
 * Colors the date dialog and the text handles with `primaryColor`. The datetimepicker plugin is
 * not used for this, because it gives the dialog a light theme.
 */
module.exports = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return stylesConfig;
  });
