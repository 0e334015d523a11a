// Draws the icons, the splash image and the favicon from the logo.
import path from 'node:path';

import { darken, lighten, toHex } from 'color2k';
import sharp from 'sharp';

import { LOGO_PATHS, LOGO_SIZE } from '../constants/logo';
import { lightColors } from '../constants/theme';

interface Artwork {
  filePath: string;
  pixelSize: number;
  /** The logo's size as a fraction of the image's. */
  logoScale: number;
  /** Transparent when absent. */
  background?: 'square' | 'rounded';
}

// Android may mask everything outside a circle of 66/108 of an adaptive icon.
const ADAPTIVE_LOGO_SCALE = 0.46;
const ROUNDED_CORNER_RADIUS = '22%';

const ARTWORKS: Artwork[] = [
  { filePath: 'assets/icon.png', pixelSize: 1024, logoScale: 0.68, background: 'square' },
  // White on transparent, so it is both the foreground and the monochrome layer.
  { filePath: 'assets/adaptive-icon.png', pixelSize: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  { filePath: 'assets/splash-icon.png', pixelSize: 1024, logoScale: 1 },
  { filePath: 'assets/notification-icon.png', pixelSize: 96, logoScale: 1 },
  { filePath: 'dev/favicon.png', pixelSize: 96, logoScale: 0.76, background: 'rounded' },
];

function buildBackground(cornerRadius: string): string {
  return `
    <linearGradient id="brand" x2="0" y2="1">
      <stop stop-color="${toHex(lighten(lightColors.brand, 0.07))}"/>
      <stop offset="1" stop-color="${toHex(darken(lightColors.brand, 0.08))}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function buildSvg({ pixelSize, logoScale, background }: Artwork): string {
  const margin = (LOGO_SIZE * (1 - logoScale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
      ${background ? buildBackground(background === 'rounded' ? ROUNDED_CORNER_RADIUS : '0') : ''}
      <g fill="${lightColors.onBrand}" transform="translate(${margin} ${margin}) scale(${logoScale})">
        ${LOGO_PATHS.map((logoPath) => `<path d="${logoPath}"/>`).join('')}
      </g>
    </svg>`;
}

async function writeArtwork(artwork: Artwork): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(artwork)));
  // The App Store refuses an icon with an alpha channel.
  if (artwork.background === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(__dirname, '..', artwork.filePath));
  console.log(artwork.filePath);
}

void Promise.all(ARTWORKS.map(writeArtwork));
