/** Keeps the controls over a viewfinder at a phone's width on a tablet. */
export const CONTROL_COLUMN_STYLE = { width: '100%', maxWidth: 440, alignSelf: 'center' };
