import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { listCapturesByIds } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import SectionLabel from '../Common/SectionLabel';
import ThumbnailStrip from '../Grid/ThumbnailStrip';
import SkippedFilesRow from './SkippedFilesRow';

const ImportSummary = ({ summary }) => {
  const { captureIds, undatedCount, skippedCount, skippedGroups } = summary;
  const { t } = useTranslation();
  const { data: captures = [] } = useDatabaseQuery(listCapturesByIds, { captureIds });
  const notes = [
    t('importing.saved'),
    undatedCount > 0 && t('importing.undated', { count: undatedCount }),
    captures.some(({ kind }) => kind === 'video') && t('importing.videoDates'),
  ];

  return (
    <>
      {captureIds.length > 0 && (
        <>
          <ThumbnailStrip captures={captures} totalCount={captures.length} />
          <View style={styles.notes}>
            {notes.filter(Boolean).map((note) => (
              <AppText key={note} variant="subtitle">
                {note}
              </AppText>
            ))}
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
  notes: { gap: spacing.xs },
});

export default ImportSummary;
