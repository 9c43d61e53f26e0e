import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { findLocatedCapture } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ProjectFilesRow from '../Attachments/ProjectFilesRow';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import UnsentCapturesNotice from './UnsentCapturesNotice';
import { useProjectActions } from './useProjectActions';

const PinOffer = ({ projectId, onAccept }) => {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: capture } = useDatabaseQuery(findLocatedCapture, { projectId });

  if (!capture || isDismissed) return null;
  return (
    <Banner
      tone="accent"
      icon="location-outline"
      message={t('projects.pin.offer')}
      style={styles.notice}
    >
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={t('projects.pin.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
        <Button
          variant="text"
          label={t('projects.pin.accept')}
          onPress={() => onAccept({ lat: capture.lat, lng: capture.lng })}
        />
      </View>
    </Banner>
  );
};

/** The banners and the files row above a project's photos. */
const ProjectNotices = ({ project }) => {
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const { reopenProject, updateFields } = useProjectActions(project);
  const isArchived = project.status === 'archived';

  return (
    <>
      {isArchived && (
        <Banner
          tone="accent"
          icon="archive-outline"
          message={t('projects.archivedNotice')}
          actionLabel={canEdit && t('projects.reopen')}
          onAction={reopenProject}
          style={styles.notice}
        />
      )}
      <UnsentCapturesNotice projectId={project.id} style={styles.notice} />
      {canEdit && !isArchived && project.lat === null && (
        <PinOffer projectId={project.id} onAccept={updateFields} />
      )}
      <ProjectFilesRow projectId={project.id} style={styles.filesRow} />
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: spacing.md },
  filesRow: { marginHorizontal: GUTTER, marginTop: spacing.sm },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    marginVertical: -spacing.md,
  },
});

export default ProjectNotices;
