import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Calendar from '../Common/Calendar';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import Sheet from '../Common/Sheet';
import { formatDateFilter } from './formatDateFilter';

const PRESET_DAY_COUNTS = [1, 7, 30, 90];

const DateRangeForm = ({ onSelect }) => {
  const translator = useTranslation();
  const { t, formatSiteDate, getLocalDay } = translator;
  const { clock } = useServices();
  const [firstDay, setFirstDay] = useState(null);

  const selectRange = (secondDay) => {
    const [takenFrom, takenTo] = [firstDay, secondDay].sort();
    onSelect({ takenFrom, takenTo });
  };

  const renderPreset = (dayCount) => {
    const label = formatDateFilter({ dayCount }, translator);
    const selectPreset = () =>
      onSelect({ dayCount, takenFrom: getLocalDay(subDays(clock.getNowMs(), dayCount - 1)) });
    return <Chip key={dayCount} label={label} onPress={selectPreset} />;
  };

  return (
    <>
      <ChipRow>{PRESET_DAY_COUNTS.map(renderPreset)}</ChipRow>
      <AppText
        variant="subtitle"
        color={firstDay ? 'accent' : 'muted'}
        aria-live="polite"
        style={styles.hint}
      >
        {firstDay
          ? t('library.dates.chooseLast', { date: formatSiteDate(firstDay) })
          : t('library.dates.chooseFirst')}
      </AppText>
      <Calendar value={firstDay} onChange={firstDay ? selectRange : setFirstDay} />
    </>
  );
};

/** Picks site dates, {dayCount, takenFrom} or {takenFrom, takenTo}. It closes itself on a choice. */
const DateFilterSheet = ({ onClose, onSelect, ...sheetProps }) => (
  <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
    <DateRangeForm
      onSelect={(dates) => {
        onClose();
        onSelect(dates);
      }}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});

export default DateFilterSheet;
