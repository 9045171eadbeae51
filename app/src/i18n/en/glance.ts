export const glance = {
  missing: '–',
  nights: '{{nights}}/{{needed}}',
  building: 'Building baseline',
  noScore: 'No score yet',
  outOfDate: 'Open to update',
  signedOut: 'Open to sign in',
  line: '{{score}} · {{status}}',
} as const;
