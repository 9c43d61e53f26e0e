import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import CaptureImage from '../Grid/CaptureImage';
import LinkStateChip from './LinkStateChip';

const Fact = ({ icon, text }) => (
  <View style={styles.fact}>
    <Icon name={icon} size={16} color="muted" />
    <AppText variant="detail">{text}</AppText>
  </View>
);

const LinkCard = ({ link, onPress }) => {
  const { t, formatSiteDate } = useTranslation();
  const { data: cover } = useDatabaseQuery(getCapture, { captureId: link.coverCaptureId });
  const isActive = link.state === 'active';
  const scope = link.all
    ? t('sharing.scope.project')
    : t('common.photoCount', { count: link.captureCount });

  return (
    <Card hasDividers onPress={onPress}>
      <ListRow
        isStrong
        title={link.label || t('sharing.title')}
        subtitle={scope}
        leading={
          <CaptureImage capture={cover} style={[styles.cover, !isActive && styles.inactive]} />
        }
        trailing={<LinkStateChip state={link.state} />}
        style={styles.header}
      />
      <View style={styles.facts}>
        <View style={styles.factGroup}>
          <Fact icon="eye-outline" text={t('sharing.viewCount', { count: link.viewCount })} />
          <Fact
            icon="download-outline"
            text={t('sharing.downloadCount', { count: link.downloadCount })}
          />
        </View>
        <View style={styles.factGroup}>
          {link.hasPassword && (
            <Fact icon="lock-closed-outline" text={t('sharing.password.title')} />
          )}
          {isActive && link.expiresAt && (
            <Fact
              icon="time-outline"
              text={t('sharing.until', { date: formatSiteDate(link.expiresAt) })}
            />
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md },
  cover: { width: 56, height: 56, borderRadius: radius.sm },
  inactive: { opacity: 0.5 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.md,
  },
  factGroup: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});

export default LinkCard;
