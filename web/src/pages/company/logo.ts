/** Even uncompressed, a square of this size is within the server's limit for a logo. */
const LONGEST_SIDE = 192;

/** A picture scaled down to a PNG `data:` URI that a phone can keep. */
export async function shrinkLogo(file: File): Promise<string> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Error('That file is not a picture that can be read. Choose a PNG or JPEG.');
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  const small = await createImageBitmap(picture, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(small, 0, 0);
  return canvas.toDataURL('image/png');
}
