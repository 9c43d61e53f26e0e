import { readFile } from 'node:fs/promises';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

const RENDER_SCALE = 1.5;

const mapPdfPages = async (content, readPage) => {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(content);
  const results = [];
  for (const page of document.pages()) {
    results.push(await readPage(page));
  }
  document.destroy();
  library.destroy();
  return results;
};

/** Returns each page's text and image counts. Photos are JPEGs, and the logo is not. */
export const readPdfPages = (content) =>
  mapPdfPages(content, async (page) => {
    const imageObjects = [...page.objects()].filter(({ type }) => type === 'image');
    const images = await Promise.all(imageObjects.map((image) => image.getImageDataRaw()));
    const photoCount = images.filter(({ filters }) => filters.includes('DCTDecode')).length;
    const text = page.getText().replace(/\s+/g, ' ');
    return { text, photoCount, logoCount: images.length - photoCount };
  });

const encodeJpeg = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();

export const renderPdfPages = (content) =>
  mapPdfPages(content, async (page) => {
    const image = await page.render({ scale: RENDER_SCALE, render: encodeJpeg });
    return image.data;
  });

/** Returns a Map from each path in a ZIP to its content. */
export const unpackZip = (content) =>
  new Map(Object.entries(unzipSync(content)).map(([path, bytes]) => [path, Buffer.from(bytes)]));

/** Presses a button that shares a file. The browser's fake share sheet saves it as a download. */
export const receiveSharedFile = async (phone, buttonLabel) => {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton(buttonLabel).click(),
  ]);
  return readFile(await download.path());
};
