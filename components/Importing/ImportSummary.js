import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { listCapturesByIds } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import SectionLabel from '../Common/SectionLabel';
import ThumbnailStrip from '../Grid/ThumbnailStrip';
import SkippedFilesRow from './SkippedFilesRow';

const ImportNote = ({ icon, text }) => (
  <View style={styles.note}>
    <Icon name={icon} size={20} color="muted" />
    <AppText variant="subtitle" style={styles.noteText}>
      {text}
    </AppText>
  </View>
);

const ImportSummary = ({ summary }) => {
  const { captureIds, undatedCount, skippedCount, skippedGroups } = summary;
  const { t } = useTranslation();
  const { data: captures = [] } = useDatabaseQuery(listCapturesByIds, { captureIds });
  const hasVideo = captures.some(({ kind }) => kind === 'video');

  return (
    <>
      {captureIds.length > 0 && (
        <>
          <ThumbnailStrip captures={captures} totalCount={captures.length} />
          <View style={styles.notes}>
            <ImportNote icon="cloud-upload-outline" text={t('importing.saved')} />
            {undatedCount > 0 && (
              <ImportNote
                icon="calendar-outline"
                text={t('importing.undated', { count: undatedCount })}
              />
            )}
            {hasVideo && <ImportNote icon="videocam-outline" text={t('importing.videoDates')} />}
          </View>
        </>
      )}
      {skippedCount > 0 && (
        <>
          <SectionLabel label={t('importing.skipped', { count: skippedCount })} />
          <Card hasDividers>
            {skippedGroups.map((group) => (
              <SkippedFilesRow key={group.reason} {...group} />
            ))}
          </Card>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noteText: { flex: 1 },
});

export default ImportSummary;
