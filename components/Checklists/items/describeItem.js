import { SYMBOLOGY_NAMES, TYPED_SCAN_FORMAT } from '../../../constants/checklists';
import { NO_BREAK_SPACE } from '../../../constants/text';

const describeCompletion = ({ doneByName, doneAt }, { t, formatShortSiteDateTime }) => {
  const time = formatShortSiteDateTime(doneAt).replaceAll(' ', NO_BREAK_SPACE);
  return [doneByName ?? t('common.formerMember'), time].filter(Boolean).join(' · ');
};

export const describeScanFormat = (scanFormat, { t }) => {
  if (scanFormat === TYPED_SCAN_FORMAT) return t('checklists.scan.typed');
  if (scanFormat === 'qr') return t('checklists.scan.qrCode');
  return SYMBOLOGY_NAMES[scanFormat] ?? t('checklists.scan.barcode');
};

/** Returns who completed `item` and when, or that it is open or not applicable. */
export const describeItemState = (item, translator) => {
  if (item.done) return describeCompletion(item, translator);
  return translator.t(item.isNotApplicable ? 'checklists.notApplicable' : 'checklists.notDone');
};
