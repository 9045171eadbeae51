export const sources = {
  title: 'Connect Sources',
  intro:
    'Choose where your sleep, HRV and workouts come from. You can change this later in Settings.',
  skip: 'Skip',
  onDevice: 'On this device',
  services: 'Wearable services',
  connect: 'Connect',
  connectName: 'Connect {{name}}',
  nights_one: '{{count, number}} night',
  nights_other: '{{count, number}} nights',
  synced: '{{nights}} · synced {{when}}',
  status: {
    notConnected: 'Not connected',
    connected: 'Connected',
    error: 'Error',
    denied: 'Permission denied',
    checking: 'Checking',
    missing: 'Not available',
    outdated: 'Update needed',
  },

  healthKit: {
    name: 'Apple Health',
    watch: 'Apple Watch',
    denied:
      'Dawnline cannot see any health data. Either access is off, or nothing has been recorded yet.',
    steps:
      'In the Health app, tap your picture, then Apps, then Dawnline, and turn the categories on.',
    missing:
      'This device does not have Apple Health. Your data from other devices and services still shows here.',
    passing: 'Apple Health cannot be read while the device is locked. Dawnline will try again.',
    unshared: 'Not shared, or nothing recorded',
  },
  healthConnect: {
    name: 'Health Connect',
    watch: 'Smartwatch',
    denied: 'Dawnline is not allowed to read your health data.',
    steps: 'In Health Connect, tap App permissions, then Dawnline, and allow access.',
    missing:
      'This device cannot run Health Connect. Your data from other devices and services still shows here.',
    passing: 'Health Connect is busy just now. Dawnline will try again.',
    unshared: 'Not shared',
  },

  onAnotherDevice: 'Last synced {{when}} on another device',
  banner: {
    title: '{{name}} has stopped syncing',
    message: 'Connect it on this device to bring in new nights.',
    action: 'Connect',
  },

  store: {
    offers: 'Sleep stages, HRV, workouts',
    outdated: 'Install or update Health Connect, then come back to Dawnline.',
    update: 'Open Google Play',
    openSettings: 'Open settings',
    unexpected: 'The last read did not finish. Your history is safe.',
    importing: 'Reading your history',
    importingShare: 'Reading your history, newest first · {{percent}}',
    limitedTitle: 'History starts on {{date}}',
    limited: 'Allow access to past data, and Dawnline reads up to two years.',
    skipped_one: '{{count, number}} entry could not be read and was left out.',
    skipped_other: '{{count, number}} entries could not be read and were left out.',
    access: 'Change what is shared',
    accessHint: 'Dawnline only reads. It never writes to {{name}}.',
    readAgain: 'Read history again',
    readAgainHint: 'Fills gaps and makes no duplicates',
  },

  watch: {
    through: 'Through {{name}}',
    lastReading: 'Through {{name}}\nLast reading {{when}}',
    waiting: 'No readings in {{name}} yet',
    about: 'Your watch’s readings reach Dawnline through {{name}}, so access is managed there.',
    energy: 'Counted under {{name}}',
  },

  detail: {
    nights: 'Nights',
    workouts: 'Workouts',
    lastSync: 'Last sync',
    since: 'History since {{date}}',
    noHistory: 'Nothing has come from here yet',
    gives: 'What it gives',
    latest: 'Latest: {{day}}',
    nothingYet: 'Nothing yet',
    notGiven: 'Not provided',
    stages: 'Deep, light and REM',
    options: 'Options',
    preferred: 'Preferred source',
    preferredHint: 'Use its HRV and resting HR when several sources have them',
    metrics: {
      sleep: 'Sleep',
      sleepStages: 'Sleep stages',
      hrv: 'HRV',
      rhr: 'Resting HR',
      workouts: 'Workouts',
      energy: 'Active energy',
    },
  },

  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect {{name}}?',
    message:
      'Dawnline stops reading {{name}}. You can keep what it has read so far, or remove that from Dawnline on all your devices. Nothing changes in {{name}} itself.',
    keep: 'Disconnect and keep data',
    remove: 'Disconnect and remove data',
  },
} as const;
