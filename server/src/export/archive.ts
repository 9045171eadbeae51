import { PassThrough, Readable } from 'node:stream';
import JSZip from 'jszip';

export interface ArchiveEntry {
  path: string;
  compress: boolean;
  /** Not read until the archive reaches this entry. */
  content: AsyncIterable<string | Buffer>;
}

/** A zip file that is made as fast as it is read, so only a few entries are in memory at a time. */
export function streamArchive(entries: readonly ArchiveEntry[], date: Date): Readable {
  const archive = new PassThrough();
  const fail = (error: Error): void => void archive.destroy(error);
  const zip = new JSZip();
  for (const { path, compress, content } of entries) {
    // JSZip loses an error that an input raises while paused, and would then wait for ever.
    const input = Readable.from(content, { objectMode: false }).on('error', fail);
    zip.file(path, input, { date, compression: compress ? 'DEFLATE' : 'STORE' });
  }
  // Without `streamFiles` each entry's size precedes it, which streaming unzippers need.
  return zip.generateNodeStream().on('error', fail).pipe(archive);
}
