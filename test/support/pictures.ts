import sharp from 'sharp';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } }).png();

/** A picture whose left half is red, as a sharp pipeline to encode. */
export async function halfRed(width = 80, height = 40, rightHalf = 'blue') {
  const input = await plain(width / 2, height, 'red').toBuffer();
  return sharp(
    await plain(width, height, rightHalf)
      .composite([{ input, left: 0, top: 0 }])
      .toBuffer(),
  );
}

export const sendPicture = (person, bytes) =>
  person.send('POST', '/media', undefined, {
    form: { file: new Blob([bytes], { type: 'image/png' }) },
  });

/** Gives the address of a new upload. */
export async function uploadPicture(person) {
  return (await sendPicture(person, await plain(8, 8, 'red').toBuffer())).body.url;
}
