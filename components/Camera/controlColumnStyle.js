/** Keeps the controls of a viewfinder or a canvas at a phone's width on a tablet. */
export const CONTROL_COLUMN_STYLE = { width: '100%', maxWidth: 440, alignSelf: 'center' };
