import { setTimeout } from 'node:timers/promises';

const RETRY_MS = 500;

/** Metro bundles on the first request. Making it here spares the first visitor a blank page. */
export async function buildFirstBundle(appUrl: string): Promise<void> {
  try {
    const page = await (await fetch(appUrl)).text();
    const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
    await (await fetch(new URL(script, appUrl))).arrayBuffer();
  } catch {
    // Metro is not listening yet.
    await setTimeout(RETRY_MS);
    return buildFirstBundle(appUrl);
  }
}
