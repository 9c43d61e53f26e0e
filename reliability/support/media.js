import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';

import sharp from 'sharp';

import { VIDEO_PATH } from '../../dev/scenes/sceneFiles';

const BLOCK_SIZE_BYTES = 1024 * 1024;
const BOX_HEADER_SIZE_BYTES = 8;

const tinyJpeg = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();

export const computeSha256 = (content) => createHash('sha256').update(content).digest('hex');

/** Takes a path in the documents directory of a phone's session. */
export const computeFileSha256 = ({ services }, path) =>
  computeSha256(fs.readFileSync(new URL(services.files.getUri(path))));

/** Returns a valid JPEG that a random trailer makes unique. */
export const createJpeg = async (sizeBytes = 400) => {
  const image = await tinyJpeg;
  return Buffer.concat([image, randomBytes(sizeBytes - image.length)]);
};

/** Yields the blocks of a valid MP4: a short clip, then a `free` box of random bytes. */
export function* generateVideoBlocks(sizeBytes) {
  const clip = fs.readFileSync(VIDEO_PATH);
  const header = Buffer.alloc(BOX_HEADER_SIZE_BYTES);
  header.writeUInt32BE(sizeBytes - clip.length);
  header.write('free', 4);
  yield Buffer.concat([clip, header]);
  for (let offset = clip.length + header.length; offset < sizeBytes; offset += BLOCK_SIZE_BYTES) {
    yield randomBytes(Math.min(BLOCK_SIZE_BYTES, sizeBytes - offset));
  }
}
