import type { Readable } from 'node:stream';
import type { User } from '@dawnline/core/records/user';
import { dateInZone } from '@dawnline/core/time/zones';
import pick from 'lodash/pick.js';
import { findUser } from '../accounts/users';
import { ApiError, accountDeleted } from '../http/api-error';
import { passkeysOf } from '../passkeys/stored-passkeys';
import { readPhoto } from '../photos/read-photo';
import type { ServerServices } from '../services';
import { readUserSettings } from '../sync/read-records';
import { streamArchive, type ArchiveEntry } from './archive';
import { writeDocument } from './document';
import { listsOf } from './lists';
import { photoParts } from './parts';

async function* documentOf({ database, now }: ServerServices, user: User): AsyncIterable<string> {
  const settings = await readUserSettings(database, user.id);
  const passkeys = await passkeysOf(database, user.id);
  const heading = {
    exportedAt: now(),
    user: { ...user, ...settings },
    passkeys: passkeys.map((passkey) => pick(passkey, 'madeOn', 'createdAt', 'lastUsedAt')),
  };
  const today = dateInZone(heading.exportedAt, user.timeZone);
  yield* writeDocument(heading, listsOf(database, user.id, { maxHr: settings.maxHr, today }));
  // Lists read after a deletion are empty, and must not pass for a whole export.
  if (!(await findUser(database, user.id))) throw accountDeleted();
}

async function* photoOf(services: ServerServices, user: User, key: string): AsyncIterable<Buffer> {
  const jpeg = await readPhoto(services, user.id, key);
  if (!jpeg) throw new Error('A photo was erased during the export');
  yield jpeg;
}

/** One zip file of the user's export, counting from 1. */
export async function streamExport(
  services: ServerServices,
  user: User,
  part: number,
): Promise<Readable> {
  const photos = (await photoParts(services.database, user.id))[part - 1];
  if (!photos) throw new ApiError(404, 'notFound', 'The export has no such part.');
  const entries = photos.map(({ key }): ArchiveEntry => ({
    path: `photos/${key}.jpg`,
    compress: false,
    content: photoOf(services, user, key),
  }));
  if (part === 1) {
    entries.unshift({ path: 'dawnline.json', compress: true, content: documentOf(services, user) });
  }
  return streamArchive(entries, new Date(services.now()));
}
