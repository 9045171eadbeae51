const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^ {2}override fun onCreate\(.*\{$/m;

const handlers = (privacyUrl) => `\
  private fun showPrivacyPageIfAsked(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    showPrivacyPageIfAsked(intent)
    super.onNewIntent(intent)
  }
`;

/**
 * The privacy link on Health Connect's permission sheet starts the app with an action that never
 * reaches JavaScript. This turns it into a link to the privacy page.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('showPrivacyPageIfAsked')) return mod;
    if (!ON_CREATE.test(contents)) throw new Error('MainActivity.kt has no onCreate to extend');
    mod.modResults.contents = contents.replace(
      ON_CREATE,
      `${handlers(`${config.scheme}://legal/privacy`)}\n$&\n    showPrivacyPageIfAsked(intent)`,
    );
    return mod;
  });
