import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import {
  MAX_FONT_MULTIPLIER,
  TOUCH_TARGET,
  radius,
  spacing,
  typography,
} from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { getCalendarLabels } from '../../tools/i18n/calendarLabels';
import Icon from './Icon';

const MAX_WIDTH = 420;
const COLUMN_COUNT = 7;
// CalendarPicker lays out seven 50-point columns and scales them by width / scaleFactor.
const SCALE_FACTOR = 350;

const parseOptionalDay = (day) => (day ? parseISO(day) : undefined);

// CalendarPicker passes no maxFontSizeMultiplier to its texts, so their styles apply the limit.
const limitTextSize = (textStyle, fontScale) => {
  const ratio = Math.min(1, MAX_FONT_MULTIPLIER / fontScale);
  const { fontSize, lineHeight } = textStyle;
  return { ...textStyle, fontSize: fontSize * ratio, lineHeight: lineHeight * ratio };
};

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
  const headingStyle = limitTextSize(typography.heading, window.fontScale);
  const bodyStyle = limitTextSize(typography.body, window.fontScale);
  const detailStyle = limitTextSize(typography.detail, window.fontScale);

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
      textStyle={[bodyStyle, styles.text]}
      monthTitleStyle={[headingStyle, styles.month]}
      yearTitleStyle={headingStyle}
      headerWrapperStyle={styles.header}
      dayLabelsWrapper={styles.weekdays}
      customDayHeaderStyles={() => ({
        style: { width: width / COLUMN_COUNT },
        textStyle: [detailStyle, styles.weekday],
      })}
      customDatesStyles={() => ({
        allowDisabled: true,
        containerStyle: styles.dayCell,
        style: styles.day,
      })}
      selectedDayColor={colors.text}
      selectedDayTextColor={colors.background}
      todayBackgroundColor={colors.input}
      todayTextStyle={value === today ? undefined : styles.todayText}
      disabledDatesTextStyle={[bodyStyle, styles.disabledText]}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  text: { color: colors.text },
  month: { textTransform: 'capitalize' },
  header: { marginBottom: 0, padding: 0 },
  arrow: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekdays: { borderTopWidth: 0, borderBottomWidth: 0 },
  weekday: { width: 'auto', color: colors.muted },
  dayCell: { height: TOUCH_TARGET },
  // CalendarPicker applies its own 30-point width and height last, so only minimums enlarge a day.
  day: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: radius.pill },
  todayText: { color: colors.accent, fontWeight: '700' },
  disabledText: { color: colors.inactive },
}));

export default Calendar;
