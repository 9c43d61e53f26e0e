// Renders the app icon, Android adaptive icon and splash image from assets/mark.svg.
// Usage: npx tsx dev/scripts/generateIcons.js
import path from 'node:path';
import sharp from 'sharp';

const CANVAS_SIZE_PX = 1024;
const BRAND_COLOR = '#2F8CFF';

// Android masks an adaptive icon to its central 61%.
const ICONS = [
  { fileName: 'icon.png', markSizePx: 1024, cornerRadiusPx: 0 },
  { fileName: 'adaptive-icon.png', markSizePx: 620, cornerRadiusPx: 0 },
  { fileName: 'splash-icon.png', markSizePx: 1024, cornerRadiusPx: 228 },
];

const getAssetPath = (fileName) => path.join(__dirname, '../../assets', fileName);

const renderIcon = async ({ fileName, markSizePx, cornerRadiusPx }) => {
  const mark = await sharp(getAssetPath('mark.svg')).resize(markSizePx).png().toBuffer();
  const background = `<svg width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}">
    <rect width="100%" height="100%" rx="${cornerRadiusPx}" fill="${BRAND_COLOR}"/>
  </svg>`;
  await sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(getAssetPath(fileName));
};

ICONS.forEach(renderIcon);
