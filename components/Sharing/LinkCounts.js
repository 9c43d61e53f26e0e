import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';

const CountCard = ({ icon, count, labelKey }) => {
  const { t, formatNumber } = useTranslation();
  const label = t(labelKey, { count });

  return (
    <Card accessible role="group" aria-label={`${count} ${label}`} style={styles.card}>
      <Icon name={icon} size={24} color="accent" />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(count)}
        </AppText>
        <AppText variant="detail">{label}</AppText>
      </View>
    </Card>
  );
};

const LinkCounts = ({ link }) => (
  <View style={styles.row}>
    <CountCard icon="eye-outline" count={link.viewCount} labelKey="sharing.views" />
    <CountCard icon="download-outline" count={link.downloadCount} labelKey="sharing.downloads" />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    minWidth: '36%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flexShrink: 1 },
});

export default LinkCounts;
