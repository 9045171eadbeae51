import { lastDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { expect, test } from 'vitest';
import { watchNights } from '../../../dev/health/nights';
import { damaged } from '../../../test/support/damaged';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  ZONE,
  at,
  connectedPhone,
  writerFor,
} from '../../../test/support/health-phone';

/** The store itself sums these, so the app never sees one. */
const AGGREGATED = ['heartRate', 'activeEnergy', 'HeartRate'];

test.each(STORES)('damaged %s items fail no read, and cost no sound one', async (kind) => {
  const sound = writerFor(kind, WATCH).restingHr(at(`${TODAY} 07:00`), 52);
  const mapped = omit(watchNights(kind, lastDays(4, TODAY), ZONE, NOW), AGGREGATED);
  const damagedFile = fc.record(
    mapValues(mapped, (items) => fc.tuple(...items!.slice(0, 3).map(damaged))),
  );
  await fc.assert(
    fc.asyncProperty(damagedFile, async (file) => {
      const phone = await connectedPhone(kind, [file, sound]);
      expect(await phone.state()).toMatchObject({ status: 'connected', failure: null });
      expect(await phone.vitals()).toContainEqual(expect.objectContaining({ writer: WATCH.id }));
    }),
    { numRuns: 30, endOnFailure: true },
  );
});
