import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

const DayHeading = ({ date, count, onSelect }) => {
  const { t, formatDayHeading } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="strong" style={styles.date}>
        {formatDayHeading(date)}
      </AppText>
      {onSelect && (
        <Button variant="text" label={t('selection.selectDay')} onPress={() => onSelect(date)} />
      )}
      {!onSelect && count > 0 && (
        <AppText variant="detail">{t('common.photoCount', { count })}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  date: { flex: 1 },
});

export default DayHeading;
