import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK } from '@/ui/mark-shape';
import { DARK, LIGHT, SUN_COLORS } from '@/ui/palette';

interface Picture {
  pixels: number;
  /** The mark's width over the picture's. */
  share: number;
  ink: string;
  sun?: string;
  ground?: 'square' | 'rounded';
}

/** Android may crop an adaptive icon to the circle in its middle 61%. */
const ADAPTIVE_SHARE = 0.52;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.76, ink: DARK.ink, ground: 'square' },
  favicon: { pixels: 64, share: 0.88, ink: DARK.ink, ground: 'rounded' },
  'adaptive-icon': { pixels: 1024, share: ADAPTIVE_SHARE, ink: DARK.ink },
  'monochrome-icon': { pixels: 1024, share: ADAPTIVE_SHARE, ink: DARK.ink, sun: DARK.ink },
  'splash-light': { pixels: 1024, share: 0.8, ink: LIGHT.ink },
  'splash-dark': { pixels: 1024, share: 0.8, ink: DARK.ink },
};

function svgOf({ pixels, share, ink, sun = 'url(#sun)', ground }: Picture): string {
  const side = MARK.width / share;
  const tile = `width="${side}" height="${side}" rx="${ground === 'rounded' ? side / 4.5 : 0}"`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <linearGradient id="sun" x2="0" y2="1">
        <stop stop-color="${SUN_COLORS.top}"/>
        <stop offset="1" stop-color="${SUN_COLORS.bottom}"/>
      </linearGradient>
      <radialGradient id="glow" cy="0.48">
        <stop stop-color="${SUN_COLORS.bottom}" stop-opacity="0.3"/>
        <stop offset="1" stop-color="${SUN_COLORS.bottom}" stop-opacity="0"/>
      </radialGradient>
      ${ground ? `<rect ${tile} fill="${LIGHT.hero}"/><rect ${tile} fill="url(#glow)"/>` : ''}
      <g transform="translate(${(side - MARK.width) / 2} ${(side - MARK.height) / 2})">
        <path d="${MARK.sun}" fill="${sun}"/>
        <path d="${MARK.pulse}" fill="none" stroke="${ink}" stroke-width="${MARK.pulseWidth}"
          stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(svgOf(picture)));
  // The App Store refuses an icon with an alpha channel.
  if (picture.ground === 'square') image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
