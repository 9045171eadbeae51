import { PHOTO_LIMITS } from '@dawnline/core/api/photos';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const JPEG_START = [0xff, 0xd8, 0xff];

function refuseContent(): never {
  throw new ApiError(422, 'invalidPhoto', 'The body is not a whole JPEG image.');
}

/** Encodes the pixels afresh, upright and in sRGB, so that no location or other metadata survives. */
export async function cleanPhoto(upload: Uint8Array): Promise<Buffer> {
  const { sidePx, uploadSidePx, uploadPixels } = PHOTO_LIMITS;
  // Checked here so that no other format's decoder ever sees an upload.
  if (JPEG_START.some((byte, index) => upload[index] !== byte)) refuseContent();

  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseContent);
  if (Math.max(width, height) > uploadSidePx || width * height > uploadPixels) {
    const limits = `${uploadPixels} pixels, and ${uploadSidePx} on a side`;
    throw new ApiError(413, 'tooLarge', `A photo may have at most ${limits}.`);
  }
  return image
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(refuseContent);
}
