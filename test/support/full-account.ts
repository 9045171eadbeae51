import { randomUUID } from 'node:crypto';
import { assistantRoutes } from '@dawnline/core/api/assistant';
import { photoRoutes } from '@dawnline/core/api/photos';
import { settingDrafts } from '@dawnline/core/records/settings';
import { grantPremium } from '@dawnline/server/premium/entitlements';
import { loggedEntry, loggedHabit, loggedMeal } from './log-records';
import { plainImage } from './plain-image';
import { addSoftwarePasskey } from './software-passkey';
import { push, stamped } from './sync-calls';
import type { WearableWorld } from './wearable-world';
import { newWearer } from './wearer';

export type FullAccount = Awaited<ReturnType<typeof fullAccount>>;

/** A Premium user who has used every feature, through the API. */
export async function fullAccount(world: WearableWorld) {
  const me = await newWearer(world);
  const photoKey = randomUUID();
  await grantPremium(world.server.services.database, me.user.id, null);
  await addSoftwarePasskey(me, { origin: 'https://127.0.0.1', domain: '127.0.0.1' });
  await me.connect(me.accountAt('oura', { days: 12 }));
  await push(me, {
    settings: settingDrafts({ maxHr: 200, units: 'imperial' }).map((draft) => stamped(draft)),
    meals: [loggedMeal({ photoKey, name: 'Crème brûlée "XL" 🍮' })],
    habits: [loggedHabit('alcohol', 'Alcohol')],
    habitEntries: [loggedEntry('alcohol', me.daysAgo(1))],
  });
  const body = await plainImage(40, 30).jpeg().toBuffer();
  await me.call(photoRoutes.uploadPhoto, { params: { key: photoKey }, body });
  await me.call(assistantRoutes.requestBriefing);
  await me.call(assistantRoutes.askQuestion, {
    body: { id: randomUUID(), text: 'How did my HRV change this week?' },
  });
  await world.idle();
  return { ...me, photoKey };
}
