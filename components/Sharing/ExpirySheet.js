import { addDays } from 'date-fns/addDays';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { getSiteDate } from '../../tools/domain/captureTime';
import { getExpiryTime } from '../../tools/domain/shareLinks';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CalendarSheet from '../Common/CalendarSheet';
import SegmentedControl from '../Common/SegmentedControl';

const PRESET_DAY_COUNTS = [1, 7, 30];

/** Closes once a day or a preset is chosen. `onChange` receives `{ expiresAt }`. */
const ExpirySheet = ({ isVisible, link, onChange, onClose }) => {
  const { t, getLocalDay } = useTranslation();
  const { clock } = useServices();
  const expiryDay = link.expiresAt && getSiteDate(link.expiresAt);
  const presets = [
    { value: null, label: t('sharing.expiry.never') },
    ...PRESET_DAY_COUNTS.map((count) => ({
      value: getLocalDay(addDays(clock.getNowMs(), count)),
      label: t('sharing.expiry.preset', { count }),
    })),
  ];

  const chooseDay = (day) => {
    onClose();
    onChange({ expiresAt: day && getExpiryTime(day) });
  };

  return (
    <CalendarSheet
      isVisible={isVisible}
      title={t('sharing.expiry.calendarTitle')}
      subtitle={t('sharing.expiry.calendarMessage')}
      value={link.state === 'expired' ? null : expiryDay}
      minDay={getLocalDay(clock.getNowMs())}
      onChange={chooseDay}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('sharing.expiry.title')}
        options={presets}
        value={expiryDay}
        onChange={chooseDay}
        style={styles.presets}
      />
    </CalendarSheet>
  );
};

const styles = StyleSheet.create({
  presets: { marginHorizontal: GUTTER, marginBottom: spacing.xs },
});

export default ExpirySheet;
