/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "widget",
  name: "DraftCheckWidget",
  // The app's own minimum. The plugin's default would hide the widget before iOS 18.
  deploymentTarget: "16.4",
  images: { logo: { "3x": "../../assets/widget-logo.png" } },
};
