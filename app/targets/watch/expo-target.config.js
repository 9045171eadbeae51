/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch',
  name: 'DawnlineWatch',
  displayName: name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
