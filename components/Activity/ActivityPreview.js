import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import CaptureImage from '../Grid/CaptureImage';
import ThumbnailStrip from '../Grid/ThumbnailStrip';

const getQuotedText = ({ type, details }, capture) =>
  type === 'comment_added'
    ? capture.comments.find(({ id }) => id === details.commentId)?.text
    : capture.caption;

/** What a feed entry refers to: its photos, its words, or its document. */
const ActivityPreview = ({ entry }) => {
  const { t } = useTranslation();
  const { type, details, captures, captureIds } = entry;

  if (type === 'report_made' || type === 'file_added') {
    return (
      <Card>
        <ListRow
          icon={type === 'report_made' ? 'document-text-outline' : 'document-attach-outline'}
          iconColor="accent"
          isStrong
          title={details.title ?? details.name}
          subtitle={details.captureCount && t('common.photoCount', { count: details.captureCount })}
        />
      </Card>
    );
  }
  if (captures.length === 0) return null;

  const isQuote = type === 'caption_added' || type === 'comment_added';
  const text = isQuote && getQuotedText(entry, captures[0]);
  if (!text) {
    return (
      <ThumbnailStrip captures={captures} totalCount={captureIds.length} style={styles.strip} />
    );
  }
  return (
    <Card style={styles.quote}>
      <CaptureImage capture={captures[0]} style={styles.thumbnail} />
      <AppText variant="subtitle" numberOfLines={3} style={styles.text}>
        {t('activity.quote', { text })}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { maxWidth: 440 },
  quote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  thumbnail: { width: 48, height: 48, borderRadius: radius.sm },
  text: { flex: 1 },
});

export default ActivityPreview;
