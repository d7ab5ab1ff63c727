// Draws every image in this folder: npx tsx assets/images/draw.ts
import path from 'node:path';
import sharp from 'sharp';
import { brand } from '../../plugins/brand';

/** A satchel on a grid of 100, centred. Its seams and clasp are holes, so one colour draws it. */
const satchel = (colour: string, scale: number) => `
  <mask id="seams">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M8 46c0 8 6 13 14 13h56c8 0 14-5 14-13" fill="none" stroke="#000" stroke-width="4"/>
    <rect x="38" y="47" width="24" height="26" rx="8"/>
    <rect x="42" y="51" width="16" height="18" rx="4.5" fill="#fff"/>
    <circle cx="50" cy="58" r="3"/>
    <rect x="48.6" y="58" width="2.8" height="7" rx="1.4"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M35 30v-6a8 8 0 0 1 8-8h14a8 8 0 0 1 8 8v6" fill="none" stroke="${colour}" stroke-width="6"/>
    <rect x="10" y="29" width="80" height="57" rx="13" fill="${colour}" mask="url(#seams)"/>
  </g>`;

const tile = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${brand.accent}"/>`;

const images = {
  icon: { size: 1024, drawing: tile(0) + satchel(brand.ink, 0.7) },
  // Launchers may cut away all but the middle 61%.
  'adaptive-icon': { size: 1024, drawing: satchel(brand.ink, 0.52) },
  'notification-icon': { size: 96, drawing: satchel('#fff', 1.1) },
  splash: { size: 512, drawing: tile(24) + satchel(brand.ink, 0.7) },
  favicon: { size: 96, drawing: tile(22) + satchel(brand.ink, 0.85) },
};

for (const [name, { size, drawing }] of Object.entries(images)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, `${name}.png`));
}
