/** A half sun over a pulse line. The app's icons are drawn from this too. */
export const MARK = {
  width: 148,
  height: 74,
  sun: 'M30 44a44 44 0 0 1 88 0z',
  pulse: 'M3 58h51l7-7 10 19 9-19 7 7h58',
  horizon: 58,
  pulseWidth: 5.5,
};
