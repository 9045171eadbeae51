const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The delay lets a foreground launch start the host first, with the URL that opened the app. The
// call is then a no-op. In a debug build, expo-dev-client owns the host.
// RCTDevMenuConfiguration.default() returns nil in a release build, which would trap in Swift.
const START_REACT_HOST = `\
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

/**
 * Expo starts JavaScript when a scene connects, and a launch for HealthKit or a background task
 * need not connect one. This starts the React host, which a later scene reuses.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_REACT_HOST,
      tag: 'background-launch',
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
