import { refuse } from '@turnout/core/refusal';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 50;
// The width of a flyer.
const LONGEST_SIDE = 1080;

// No other decoder, least of all the one for SVG, gets to see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

const notAPicture = () => refuse('not_a_picture');

async function uprightPixels(upload: Buffer) {
  if (upload.length === 0) notAPicture();
  // Many cameras write JPEGs that decode well, yet with a warning.
  const picture = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const header = await picture.metadata().catch(notAPicture);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6)
    refuse('too_many_pixels', { megapixels: MAX_MEGAPIXELS });

  const { data, info } = await picture
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAPicture);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Made from the pixels alone, so that nothing else in the upload, such as a location, is kept. */
export async function encodePicture(upload: Buffer) {
  const pixels = await uprightPixels(upload);
  const { isOpaque } = await pixels.stats();
  const format = isOpaque ? 'jpeg' : 'png';
  return { contentType: `image/${format}`, content: await pixels.toFormat(format).toBuffer() };
}
