import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';

const CATEGORIES = [
  { key: 'uploadedBytes', icon: 'cloud-done', color: 'success' },
  { key: 'renditionBytes', icon: 'images', color: 'accent' },
  { key: 'unsentBytes', icon: 'time', color: 'warningFill' },
];

const UsageCard = ({ usage, freeBytes }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatBytes } = useTranslation();
  const usedBytes = CATEGORIES.reduce((total, { key }) => total + usage[key], 0);

  return (
    <Card hasDividers>
      <View style={styles.summary}>
        <AppText variant="title">{formatBytes(usedBytes)}</AppText>
        <AppText variant="detail">{t('storage.summary', { free: formatBytes(freeBytes) })}</AppText>
        <View style={styles.bar}>
          {CATEGORIES.filter(({ key }) => usage[key] > 0).map(({ key, color }) => (
            <View
              key={key}
              style={[
                styles.segment,
                { flexGrow: usage[key] / usedBytes, backgroundColor: colors[color] },
              ]}
            />
          ))}
        </View>
      </View>
      {CATEGORIES.map(({ key, icon, color }) => (
        <ListRow
          key={key}
          icon={icon}
          iconColor={color}
          title={t(`storage.categories.${key}.title`)}
          subtitle={t(`storage.categories.${key}.hint`)}
          value={formatBytes(usage[key])}
        />
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: spacing.lg },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.input,
    borderRadius: radius.pill,
  },
  segment: { minWidth: spacing.xs },
}));

export default UsageCard;
