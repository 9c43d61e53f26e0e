import sharp from 'sharp';

import { buildOutline } from '../../../tools/domain/annotationShapes';
import { getTextColor, layOutText } from '../../../tools/domain/annotationText';
import { createAnnotation } from '../../apiClient/annotations';
import { waitUntil } from '../../stack/waitUntil';

const formatText = (shape) => {
  const { box, lines, fontSize } = layOutText(shape);
  const texts = lines.map(({ text, x, y }) => `<text x="${x}" y="${y}">${text}</text>`);
  return `
    <rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}"
      rx="${fontSize * 0.3}" fill="${shape.color}"/>
    <g font-family="sans-serif" font-size="${fontSize}" font-weight="700" text-anchor="middle"
      fill="${getTextColor(shape.color)}">${texts.join('')}</g>`;
};

const formatOutline = (shape) => `
  <polyline points="${buildOutline(shape).join(' ')}" fill="none" stroke="${shape.color}"
    stroke-width="${shape.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Does in Node what a phone does with view-shot. */
const flattenLayer = (photo, { width, height, shapes }) => {
  const elements = shapes.map((shape) => (shape.text ? formatText(shape) : formatOutline(shape)));
  const svg = `<svg width="${width}" height="${height}">${elements.join('')}</svg>`;
  return sharp(photo)
    .autoOrient()
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
};

export const seedAnnotations = async ({ member, stainCapture: capture }) => {
  const { api } = member;
  const { annotation } = await createAnnotation(member, { capture });
  const photo = await api.downloadFile(`/captures/${capture.id}/file`);
  await api.uploadFile(
    `/annotations/${annotation.id}/file`,
    await flattenLayer(photo, annotation.layer),
  );
  await waitUntil(`annotation ${annotation.id} has renditions`, async () => {
    const { renditionKey } = await api.get(`/captures/${capture.id}`);
    return renditionKey === annotation.id;
  });
};
