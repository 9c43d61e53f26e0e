import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import { TOUCH_TARGET, radius, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { getCalendarLabels } from '../../tools/i18n/calendarLabels';
import Icon from './Icon';

const MAX_WIDTH = 420;
// CalendarPicker lays out seven 50-point columns and scales them by width / scaleFactor.
const SCALE_FACTOR = 350;

const parseOptionalDay = (day) => (day ? parseISO(day) : undefined);

const Arrow = ({ icon, label }) => {
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label={label} style={styles.arrow}>
      <Icon name={icon} />
    </View>
  );
};

/** `value`, `minDay`, `maxDay` and the argument of `onChange` are YYYY-MM-DD strings. */
const Calendar = ({ value, minDay, maxDay, onChange }) => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t, localeTag, today } = useTranslation();
  const window = useWindowDimensions();
  const labels = useMemo(() => getCalendarLabels(localeTag), [localeTag]);
  const width = Math.min(window.width - 2 * spacing.sm, MAX_WIDTH);

  return (
    <CalendarPicker
      // CalendarPicker reads its colors only when it mounts or resizes.
      key={isDark}
      {...labels}
      width={width}
      height={width}
      scaleFactor={SCALE_FACTOR}
      initialDate={parseISO(value ?? today)}
      selectedStartDate={parseOptionalDay(value)}
      minDate={parseOptionalDay(minDay)}
      maxDate={parseOptionalDay(maxDay)}
      restrictMonthNavigation
      onDateChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
      previousComponent={<Arrow icon="chevron-back" label={t('common.calendar.previous')} />}
      nextComponent={<Arrow icon="chevron-forward" label={t('common.calendar.next')} />}
      selectMonthTitle=""
      selectYearTitle={t('common.calendar.chooseYear')}
      headingLevel={2}
      textStyle={styles.text}
      monthTitleStyle={typography.heading}
      yearTitleStyle={typography.heading}
      headerWrapperStyle={styles.header}
      dayLabelsWrapper={styles.weekdays}
      customDayHeaderStyles={() => ({ textStyle: styles.weekday })}
      customDatesStyles={() => ({
        allowDisabled: true,
        containerStyle: styles.dayCell,
        style: styles.day,
      })}
      selectedDayColor={colors.text}
      selectedDayTextColor={colors.background}
      todayBackgroundColor={colors.input}
      todayTextStyle={value === today ? undefined : styles.todayText}
      disabledDatesTextStyle={styles.disabledText}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  text: { ...typography.body, color: colors.text },
  header: { marginBottom: 0, padding: 0 },
  arrow: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekdays: { borderTopWidth: 0, borderBottomWidth: 0 },
  weekday: { ...typography.detail, color: colors.muted },
  dayCell: { height: TOUCH_TARGET },
  // CalendarPicker applies its own 30-point width and height last, so only minimums enlarge a day.
  day: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: radius.pill },
  todayText: { color: colors.accent, fontWeight: '700' },
  disabledText: { ...typography.body, color: colors.inactive },
}));

export default Calendar;
