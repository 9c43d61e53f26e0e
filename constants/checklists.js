import maxLengths from './maxLengths.json';

export const ITEM_TYPES = ['photo', 'scan', 'check'];
export const ITEM_TYPE_ICONS = {
  photo: 'camera-outline',
  scan: 'barcode-outline',
  check: 'checkbox-outline',
};

export const TYPED_SCAN_FORMAT = 'typed';
// These proper names are the same in every language.
export const SYMBOLOGY_NAMES = {
  aztec: 'Aztec',
  codabar: 'Codabar',
  code128: 'Code 128',
  code39: 'Code 39',
  code93: 'Code 93',
  datamatrix: 'Data Matrix',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  itf14: 'ITF-14',
  pdf417: 'PDF417',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
};

export const MAX_ITEM_COUNT = 500;
export const MAX_NAME_LENGTH = maxLengths.ChecklistCreateRequest.name;
export const MAX_TITLE_LENGTH = maxLengths.ChecklistItemCreateRequest.title;
export const MAX_SCAN_VALUE_LENGTH = maxLengths.PatchedChecklistItemUpdateRequest.scanValue;
