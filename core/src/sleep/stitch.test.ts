import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stitchSleep } from './stitch';

const piece = (stage, from, to) => ({ stage, start: from * 60_000, end: to * 60_000 });
const sessionsOf = (...pieces) => stitchSleep(pieces).map(({ sleep }) => sleep);

describe('stitching one writer’s pieces', () => {
  it('joins pieces 60 minutes apart, and not 61', () => {
    const [joined, ...rest] = sessionsOf(piece('light', 0, 120), piece('deep', 180, 240));
    expect(rest).toEqual([]);
    expect(joined).toMatchObject({ asleepMin: 180, efficiency: 0.75 });
    expect(sessionsOf(piece('light', 0, 120), piece('deep', 181, 240))).toHaveLength(2);
  });

  it('lets stages and waking take their minutes from a whole-night sample', () => {
    const night = [piece('unstaged', 0, 400), piece('deep', 10, 70), piece('awake', 60, 90)];
    expect(sessionsOf(...night)).toMatchObject([
      { asleepMin: 380, deepMin: 60, awakeMin: 20, unstagedMin: 320, lightMin: 0 },
    ]);
  });

  it('leaves stage totals absent for unstaged sleep', () => {
    expect(sessionsOf(piece('unstaged', 0, 400))).toMatchObject([
      { asleepMin: 400, lightMin: null, deepMin: null, remMin: null, awakeMin: null },
    ]);
  });

  it('drops a session with no sleep in it', () => {
    expect(sessionsOf(piece('awake', 0, 30), piece('light', 30, 30))).toEqual([]);
  });

  it('counts each minute once, however the pieces overlap', () => {
    const stage = fc.constantFrom('rem', 'light', 'deep', 'unstaged');
    fc.assert(
      fc.property(fc.array(fc.tuple(stage, fc.nat(600), fc.nat(90))), (drawn) => {
        const minutes = drawn.flatMap(([, from, n]) =>
          Array.from({ length: n }, (_, i) => from + i),
        );
        const sessions = sessionsOf(...drawn.map(([kind, from, n]) => piece(kind, from, from + n)));
        expect(sessions.reduce((sum, s) => sum + s.asleepMin, 0)).toBe(new Set(minutes).size);
      }),
    );
  });
});
