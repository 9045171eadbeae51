// Keep this folder's name: read before `watch`, the complication is embedded in the phone app.

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch-widget',
  name: 'DawnlineComplication',
  displayName: name,
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
