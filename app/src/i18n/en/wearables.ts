const tooManyTokens =
  '{{name}} allows no more sign-ins for Dawnline. Remove Dawnline from the authorised apps in your {{name}} account, then connect again.';
const consentsMissing =
  '{{name}} shares nothing until you accept its consents. Sign in to your {{name}} account to review them.';

export const wearables = {
  notSetUp: 'Not set up',
  notSetUpNote: 'This Dawnline server has not been set up for {{name}}, so it cannot be connected.',
  reconnect: 'Reconnect',
  reconnectName: 'Reconnect {{name}}',
  review: 'Review',
  notShared: 'Not shared',
  changeSharing: 'Change what is shared',
  changeSharingHint: 'Opens {{name}}. Dawnline only reads, and never writes there.',
  supplies: { sleep: 'sleep', sleepStages: 'sleep stages', hrv: 'HRV', workouts: 'workouts' },
  workouts_one: '{{count, number}} workout',
  workouts_other: '{{count, number}} workouts',
  syncing: 'Syncing…',
  nothingShared: 'Nothing shared',
  notSynced: 'Not synced yet',
  kept: '{{history}} kept',
  ended: 'Access ended on {{date}}',

  banner: {
    title: '{{name}} has stopped syncing',
    titleMany: '{{count}} sources have stopped syncing',
    message: 'Your history is safe.',
    messageMany: 'Reconnect {{names}} and {{last}}. Your history is safe.',
  },

  reasons: {
    accessRevoked:
      '{{name}} no longer lets Dawnline in. Your history is safe. Reconnect to fill the gap.',
    refreshRefused:
      '{{name}} needs you to sign in again. Your history is safe. Reconnect to fill the gap.',
    deregistered:
      'Dawnline was removed in your {{name}} account. Your history is safe. Reconnect to fill the gap.',
    tooManyTokens,
    throttled: '{{name}} is limiting requests just now. Dawnline will catch up by itself.',
    unreachable: '{{name}} is not answering just now. Dawnline will catch up by itself.',
    misconfigured: 'A problem on our side is holding up {{name}}. There is nothing you need to do.',
    partlyShared: 'Only part of your {{name}} data is shared, so some metrics are missing.',
    nothingShared: 'None of your {{name}} data is shared, so there is nothing to read.',
    historyNotShared: 'Past data is not shared, so only new days will arrive.',
    membershipLapsed:
      '{{name}} shares data only with an active membership. Syncing resumes when it is renewed.',
    consentsMissing,
    stravaHidden:
      'Workouts that came from Strava are missing, because Strava does not let {{name}} pass them on.',
  },

  link: {
    connected: '{{name}} is connected',
    cancelled: 'Connecting was cancelled. Nothing has changed.',
    refused: 'Access was not allowed at {{name}}, so nothing has changed.',
    expired: 'That took too long. Connect again.',
    failed: '{{name}} could not be connected just now. Try again in a while.',
    tooManyTokens,
    consentsMissing,
    membershipLapsed:
      '{{name}} shares data only with an active membership. Renew it, then connect again.',
  },

  otherAccount: {
    title: 'A different {{name}} account',
    message:
      'Dawnline holds history from another {{name}} account. Keep it and add this account’s days after it, or replace it with this account’s history.',
    keep: 'Keep the earlier history',
    remove: 'Replace the earlier history',
  },

  removal: {
    action: 'Remove its data',
    title: 'Remove {{name}} data?',
    message:
      'Everything that came from {{name}} is removed from Dawnline on all your devices. Nothing changes in {{name}} itself.',
    confirm: 'Remove',
  },
} as const;
