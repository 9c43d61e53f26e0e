import { getCalendarLabels } from '../../../tools/i18n/calendarLabels';

describe('getCalendarLabels', () => {
  it('starts the week on Sunday in the United States', () => {
    const { startFromMonday, weekdays } = getCalendarLabels('en-US');

    expect([startFromMonday, weekdays[0]]).toEqual([false, 'Sun']);
  });

  it('starts the week on Monday in France', () => {
    const { startFromMonday, weekdays } = getCalendarLabels('fr-FR');

    expect([startFromMonday, weekdays[0]]).toEqual([true, 'lun.']);
  });

  it('names the months in the given language', () => {
    expect(getCalendarLabels('es-MX').months[0]).toBe('enero');
  });
});
