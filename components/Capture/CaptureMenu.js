import { useNavigation } from '@react-navigation/native';

import { updateProject } from '../../tools/actions/editProjects';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

const CaptureMenu = ({ capture, project, onOpenSheet, ...sheetProps }) => {
  const session = useSession();
  const navigation = useNavigation();
  const canEdit = usePermission('edit');
  const showToast = useToast();
  const { t, formatSiteDateTime } = useTranslation();
  const { projectId } = capture;
  const isCover = project?.coverCaptureId === capture.id;

  const { runAction: toggleCover } = useAsyncAction(async () => {
    const fields = { coverCaptureId: isCover ? null : capture.id };
    await updateProject(session, { projectId, fields });
    showToast({
      tone: 'success',
      message: isCover ? t('capture.cover.cleared') : t('capture.cover.saved'),
    });
  });

  const actions = [
    canEdit &&
      capture.kind === 'photo' && {
        icon: 'camera-outline',
        label: t('camera.after.title'),
        onPress: () =>
          navigation.navigate('ProjectCamera', { projectId, beforeCaptureId: capture.id }),
      },
    {
      icon: 'home-outline',
      label: t('capture.actions.openProject'),
      onPress: () => navigation.navigate('Project', { projectId }, { pop: true }),
    },
    canEdit && {
      icon: isCover ? 'star' : 'star-outline',
      label: isCover ? t('capture.cover.clear') : t('capture.cover.set'),
      onPress: toggleCover,
    },
    canEdit && {
      icon: 'arrow-redo-outline',
      label: t('uploads.move'),
      onPress: () => onOpenSheet('move'),
    },
    {
      icon: 'shield-checkmark-outline',
      label: t('capture.evidence.title'),
      onPress: () => onOpenSheet('evidence'),
    },
  ];

  return (
    <ActionSheet
      title={t(`grid.${capture.kind}`)}
      subtitle={formatSiteDateTime(capture.takenAt)}
      actions={actions}
      {...sheetProps}
    />
  );
};

export default CaptureMenu;
