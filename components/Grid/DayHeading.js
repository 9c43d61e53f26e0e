import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';

const DayHeading = ({ date, count }) => {
  const { t, formatDayHeading } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="strong" style={styles.date}>
        {formatDayHeading(date)}
      </AppText>
      {count > 0 && <AppText variant="detail">{t('common.photoCount', { count })}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  date: { flex: 1 },
});

export default DayHeading;
