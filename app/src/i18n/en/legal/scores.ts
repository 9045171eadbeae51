export const scores = {
  title: 'How scores are computed',
  formula: {
    start: { name: 'Starting score', per: 'At your baseline, after {{referenceSleep}} of sleep' },
    hrv: { name: 'HRV', per: 'For each SD above your baseline' },
    rhr: { name: 'Resting HR', per: 'For each SD above your baseline' },
    sleep: { name: 'Sleep', per: 'For each hour over {{referenceSleep}}' },
  },
  band: '{{from}}–{{to}}',
  sections: [
    {
      heading: 'Recovery',
      paragraphs: [
        'Each part works both ways: HRV below your baseline or a shorter sleep takes points away, and a lower resting heart rate adds them. The total is rounded and kept between 0 and 100.',
        'A score needs last night’s HRV and its baseline. If resting heart rate or sleep is missing, that part is left out and the card says so.',
      ],
    },
    {
      heading: 'Your baseline',
      paragraphs: [
        'It is your average over the {{baselineDays}} days before the day in question, and needs at least {{baselineValues}} values. SD, the standard deviation, is how far your nights usually stray from that average.',
        'Devices measure differently, so a value is only ever compared with earlier values of the same kind from the same source. A new source builds its own baseline.',
      ],
    },
    {
      heading: 'HRV',
      paragraphs: [
        'A night’s HRV is your source’s own nightly value, or else the average of its readings during your main sleep. With no sleep times, readings before noon are used, with a baseline of their own. The two measures, RMSSD and SDNN, are never mixed.',
      ],
    },
    {
      heading: 'Sleep',
      paragraphs: [
        'A sleep belongs to the date on which it ends. Naps count towards the total; time awake in bed does not. Pieces up to {{sleepGapMin}} minutes apart are one sleep.',
        'When two sources record the same night, the one with more stage detail is kept, unless it caught less than half of the night. Nothing is counted twice.',
      ],
    },
    {
      heading: 'Training load',
      paragraphs: [
        'A workout’s load is its minutes times its average heart rate, divided by the max heart rate in Settings. Without heart rate it is the minutes times {{intensityWithoutHr}}. A workout that several sources recorded counts once.',
        'Acute load is the sum of the last {{acuteDays}} days. Chronic load is your average week over the last {{chronicDays}} days. Both include today.',
      ],
    },
    {
      heading: 'Habit patterns',
      paragraphs: [
        'The nights after a habit are compared with the nights without it, once there are {{patternNights}} of each. A difference is reported only when chance is an unlikely explanation, allowing for how many habits you track.',
      ],
    },
  ],
} as const;
