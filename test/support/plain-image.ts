import sharp from 'sharp';

export function plainImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'salmon' } });
}
