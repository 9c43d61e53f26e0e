import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';

export const CAPTURE_SHARE_OPTIONS = [
  { key: 'link', icon: 'link-outline', route: 'ShareLink' },
  { key: 'report', icon: 'document-text-outline', route: 'ReportBuilder' },
];

const SHARE_OPTIONS = [
  ...CAPTURE_SHARE_OPTIONS,
  { key: 'export', icon: 'download-outline', route: 'Exports' },
];

const ProjectShareSheet = ({ projectId, isVisible, onClose }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('projects.share.title')}
      actions={SHARE_OPTIONS.map(({ key, icon, route }) => ({
        icon,
        label: t(`projects.share.${key}`),
        subtitle: t(`projects.share.${key}Hint`),
        needsNetwork: true,
        onPress: () => navigation.navigate(route, { projectId }),
      }))}
    />
  );
};

export default ProjectShareSheet;
