const path = require('node:path');
const sharp = require('sharp');
const tokens = require('../constants/tokens.json');

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');

const IMAGES = [
  { fileName: 'icon.png', size: 1024, padding: 72, background: tokens.dark.page },
  // Android's launcher may crop an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, padding: 190 },
  { fileName: 'splash.png', size: 1024, padding: 100 },
  // Android draws only the alpha channel of a notification's icon.
  { fileName: 'notification-icon.png', size: 96, padding: 0 },
  { fileName: 'favicon.png', size: 96, padding: 0, background: tokens.dark.page },
];

async function buildImage({ fileName, size, padding, background }) {
  const image = sharp(path.join(IMAGE_DIRECTORY, 'mark.svg'))
    .resize(size - 2 * padding)
    .extend({
      top: padding,
      bottom: padding,
      left: padding,
      right: padding,
      background: background ?? 'transparent',
    });
  if (background) image.flatten({ background });
  await image.toFile(path.join(IMAGE_DIRECTORY, fileName));
}

IMAGES.forEach(buildImage);
