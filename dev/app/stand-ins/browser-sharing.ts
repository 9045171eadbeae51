import type { Sharing } from '@/features/settings/export/sharing';

let href = '';

function discard(): void {
  URL.revokeObjectURL(href);
}

/** A browser's download takes the place of the share sheet. */
export const browserSharing: Sharing = {
  discard,
  download: async ({ url, headers, fileName, signal, onProgress }) => {
    discard();
    const { ok, status, body } = await fetch(url, { headers, signal });
    if (!ok || !body) throw new Error(`The download was refused (${status})`);
    let bytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        onProgress((bytes += chunk.length));
        output.enqueue(chunk);
      },
    });
    href = URL.createObjectURL(await new Response(body.pipeThrough(counter)).blob());
    const link = Object.assign(document.createElement('a'), { href, download: fileName });
    return () => Promise.resolve(link.click());
  },
};
