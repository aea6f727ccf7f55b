// `node assets/renderIcons.mjs`: renders the launcher icons and the splash image from lotus.svg.

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const IMAGE_SIZE = 1024;

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));
const svg = await readFile(resolvePath('lotus.svg'), 'utf8');
const { light } = JSON.parse(await readFile(resolvePath('../components/ui/palette.json'), 'utf8'));

// Android masks an adaptive icon to a circle of 61% of its size, which sets that `margin`.
const ICONS = [
  { fileName: 'icon.png', margin: 64, color: light.heroAccent, background: light.hero },
  { fileName: 'adaptive-icon.png', margin: 216, color: light.heroAccent },
  { fileName: 'monochrome-icon.png', margin: 216, color: light.onHero },
  { fileName: 'splash-icon.png', margin: 64, color: light.heroAccent },
];

for (const { fileName, margin, color, background } of ICONS) {
  const image = sharp(Buffer.from(svg.replace('currentColor', color)))
    .resize(IMAGE_SIZE - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: background ?? 'transparent',
    });
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.flatten({ background });
  await image.png({ compressionLevel: 9 }).toFile(resolvePath(fileName));
}
