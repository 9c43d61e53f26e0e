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
      <View style={styles.header}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {formatNumber(count)}
        </AppText>
        <Icon name={icon} size={24} color="accent" />
      </View>
      <AppText variant="detail" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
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
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  count: { flexShrink: 1 },
});

export default LinkCounts;
