export const disclaimer = {
  title: 'Health disclaimer',
  summary: [
    'Scores and AI insights are informational, not medical advice.',
    'If you feel unwell, see a clinician, whatever your score says.',
    'In an emergency, call your local emergency number.',
  ],
  sections: [
    {
      heading: 'Not a medical device',
      paragraphs: [
        'Dawnline does not diagnose, treat or prevent any condition. Nobody watches your readings, and the app will not alert you to a dangerous one. Do not start, stop or change a treatment because of anything that it shows.',
      ],
    },
    {
      heading: 'Readings are estimates',
      paragraphs: [
        'Wearables infer sleep stages and heart rate variability, and two devices can disagree about the same night. A score compares you with your own recent past. A high one does not mean that you are healthy, nor a low one that you are ill.',
      ],
    },
    {
      heading: 'Patterns are not causes',
      paragraphs: [
        'When a habit goes with better or worse nights, something else may explain both. Calorie and nutrient targets are yours to set, and the starting values are not a recommendation.',
      ],
    },
    {
      heading: 'The AI has limits',
      paragraphs: [
        'Its figures are computed from your records, but it can misunderstand a question, and it knows nothing of your medical history. It refers questions about symptoms and medication to a clinician.',
      ],
    },
  ],
} as const;
