import { Asset } from 'expo-asset';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm';
import zxingWasm from 'zxing-wasm/full/zxing_full.wasm';

import { fetchBlob } from './fileStore';

prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });

/** `codeToScan` is an image as a data URI, or text to print as a QR code. */
export const createCodeImage = async (codeToScan) => {
  if (codeToScan.startsWith('data:image/')) return fetchBlob(codeToScan);
  return (await writeBarcode(codeToScan, { format: 'QRCode', scale: 8 })).image;
};

/** Decodes the pixels of `image` into the events that expo-camera would emit. */
export const decodeCodeImage = async (image) =>
  (await readBarcodes(image)).map(({ format, text }) => ({
    type: format === 'QRCode' ? 'qr' : format.toLowerCase().replace(/^upc/, 'upc_'),
    data: text,
    raw: text,
  }));
