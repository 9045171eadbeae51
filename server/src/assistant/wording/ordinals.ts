/** Index 0 is "first". Answers use words, so that their first number is the figure asked for. */
export const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);
