// Small files that would cost gigabytes or minutes to parse.
import fs from 'node:fs';

import sharp from 'sharp';

import { VIDEO_PATH } from '../../dev/scenes/sceneFiles';
import { createJpeg } from '../support/media';

const WIDTH_PX = 16_000;
const EMPTY_JPEG_SEGMENT = 'ffe50002';
// Where each sample table of an MP4 states its count, from the box's type.
const SAMPLE_COUNT_OFFSETS = { stsz: 12, stsc: 16, stts: 12 };
const SAMPLE_SIZE_OFFSET = 8;

/** Returns a sharp pipeline for an image of one colour. */
export const createBlankImage = (megapixels, channels = 3) =>
  sharp({
    create: {
      width: WIDTH_PX,
      height: Math.floor((megapixels * 1_000_000) / WIDTH_PX),
      channels,
      background: '#ff000080',
    },
  });

export const createSegmentBomb = async (sizeBytes) => {
  const jpeg = await createJpeg();
  const segments = Buffer.alloc(sizeBytes, EMPTY_JPEG_SEGMENT, 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segments, jpeg.subarray(2)]);
};

export const createSampleBomb = (sampleCount, mp4 = fs.readFileSync(VIDEO_PATH)) => {
  const content = Buffer.from(mp4);
  content.writeUInt32BE(2, content.indexOf('stsz') + SAMPLE_SIZE_OFFSET);
  for (const [boxType, offset] of Object.entries(SAMPLE_COUNT_OFFSETS)) {
    content.writeUInt32BE(sampleCount, content.indexOf(boxType) + offset);
  }
  return content;
};
