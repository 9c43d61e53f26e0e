import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../../constants/theme';
import { getSiteDate } from '../../../tools/domain/captureTime';
import { getExpiryTime } from '../../../tools/domain/shareLinks';
import { useServices } from '../../../tools/hooks/useRuntime';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import CalendarSheet from '../../Common/CalendarSheet';
import SegmentedControl from '../../Common/SegmentedControl';
import SwitchRow from '../../Common/SwitchRow';
import { useAsyncAction } from '../../Common/useAsyncAction';

const PRESET_DAY_COUNTS = [1, 7, 30];

const ExpiryOption = ({ link, needsNetwork, onChange }) => {
  const { t, formatDayHeading, formatSiteDate, getLocalDay } = useTranslation();
  const { clock } = useServices();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });
  const expiryDay = link.expiresAt && getSiteDate(link.expiresAt);
  const isExpired = link.state === 'expired';
  const presets = [
    { value: null, label: t('sharing.expiry.never') },
    ...PRESET_DAY_COUNTS.map((count) => ({
      value: getLocalDay(addDays(clock.getNowMs(), count)),
      label: t('sharing.expiry.preset', { count }),
    })),
  ];

  const describeExpiry = () => {
    if (!expiryDay) return t('sharing.expiry.off');
    return isExpired
      ? t('sharing.expiry.expired', { date: formatSiteDate(expiryDay) })
      : t('sharing.expiry.on', { day: formatDayHeading(expiryDay) });
  };

  const chooseDay = (day) => {
    setIsCalendarVisible(false);
    runAction({ expiresAt: day && getExpiryTime(day) });
  };

  return (
    <>
      <SwitchRow
        title={t('sharing.expiry.title')}
        subtitle={describeExpiry()}
        value={Boolean(expiryDay)}
        isLoading={isPending}
        needsNetwork={needsNetwork}
        onValueChange={() => setIsCalendarVisible(true)}
      />
      <CalendarSheet
        isVisible={isCalendarVisible}
        title={t('sharing.expiry.calendarTitle')}
        subtitle={t('sharing.expiry.calendarMessage')}
        value={isExpired ? null : expiryDay}
        minDay={getLocalDay(clock.getNowMs())}
        onChange={chooseDay}
        onClose={() => setIsCalendarVisible(false)}
      >
        <SegmentedControl
          label={t('sharing.expiry.title')}
          options={presets}
          value={expiryDay}
          onChange={chooseDay}
          style={styles.presets}
        />
      </CalendarSheet>
    </>
  );
};

const styles = StyleSheet.create({
  presets: { marginHorizontal: GUTTER, marginBottom: spacing.xs },
});

export default ExpiryOption;
