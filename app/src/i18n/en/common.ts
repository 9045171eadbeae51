export const common = {
  appName: 'Dawnline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeDialog: 'Close dialog',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  settings: 'Settings',
  today: 'Today',
  yesterday: 'Yesterday',
  locked: '{{name}}, Premium',
  needsConnection: 'Needs connection',
  notAvailable: 'Not available from your sources',
  notAvailableList: 'Not available from your sources: {{names}}',
  delta: { higher: '{{amount}} higher', lower: '{{amount}} lower', same: 'No change' },
  informational: 'Informational only, not medical advice.',
  failedTitle: 'Something went wrong',
  failedMessage: 'This could not be shown. Your data is safe.',
} as const;

export const tabs = {
  label: 'Main',
  Today: 'Today',
  Trends: 'Trends',
  Workouts: 'Workouts',
  Log: 'Log',
  AskAi: 'Ask AI',
} as const;

export const units = {
  hours: 'h',
  minutes: 'm',
  min: 'min',
  ms: 'ms',
  bpm: 'bpm',
  kcal: 'kcal',
  g: 'g',
  km: 'km',
  mi: 'mi',
  perKm: '/km',
  perMi: '/mi',
  kmh: 'km/h',
  mph: 'mph',
  load: 'load',
  acute: 'acute',
  chronic: 'chronic',
  percent: '%',
} as const;

export const metrics = {
  hrv: 'HRV',
  rhr: 'Resting HR',
  sleep: 'Sleep',
  recovery: 'Recovery',
  load: 'Training load',
  calories: 'Calories',
} as const;

export const bands = {
  red: 'Low recovery',
  amber: 'Partly recovered',
  green: 'Well recovered',
} as const;

export const stages = {
  awake: 'Awake',
  rem: 'REM',
  light: 'Light',
  deep: 'Deep',
  unstaged: 'Unstaged',
} as const;

export const origins = {
  via: '{{name}} via {{route}}',
  healthStore: 'the health store',
  waking: 'on waking',
  sources_one: 'Source',
  sources_other: 'Sources',
  kept: 'Kept',
  setAside: 'Set aside',
  measures: { rmssd: 'RMSSD', beatsRmssd: 'RMSSD from heartbeats', sdnn: 'SDNN' },
  // Garmin's terms ask for this line wherever a score draws on its data.
  garminCredit: 'Insights derived in part from Garmin device-sourced data.',
} as const;

export const pickers = {
  chooseDay: 'Choose a day',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  hour: 'Hour',
  hourOption: 'Hour {{hour}}',
  minute: 'Minute',
  minuteOption: 'Minute {{minute}}',
  minuteEarlier: 'One minute earlier',
  minuteLater: 'One minute later',
  halfOfDay: 'Before or after noon',
  am: 'AM',
  pm: 'PM',
} as const;
