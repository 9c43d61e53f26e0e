import { getSiteDate } from './captureTime';

/**
 * Lays out captures, sorted by time, as a 'heading' row for each site date followed by 'captures'
 * rows of at most columnCount captures.
 */
export const buildGridRows = (captures, columnCount) => {
  const rows = [];
  for (const capture of captures) {
    const date = getSiteDate(capture.takenAt);
    const lastRow = rows.at(-1);
    const isNewDate = lastRow?.date !== date;
    if (isNewDate) rows.push({ type: 'heading', key: `heading-${capture.id}`, date });
    if (isNewDate || lastRow.captures.length === columnCount) {
      rows.push({ type: 'captures', key: capture.id, date, captures: [capture] });
    } else {
      lastRow.captures.push(capture);
    }
  }
  return rows;
};
