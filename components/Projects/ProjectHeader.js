import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';
import ScreenHeader from '../Common/ScreenHeader';
import { useSheets } from '../Common/useSheets';
import ProjectHero from './ProjectHero';
import ProjectMenu from './ProjectMenu';
import ProjectShareSheet from './ProjectShareSheet';

const ProjectHeader = ({ project, isExpanded, onImport, onSelectPhotos }) => {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const canShare = usePermission('share');
  const { openSheet, getSheetProps } = useSheets();
  const variant = isExpanded ? 'overlay' : 'plain';

  const actions = (
    <>
      {canShare && (
        <IconButton
          icon="share-outline"
          variant={variant}
          label={t('projects.share.title')}
          onPress={() => openSheet('share')}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('common.more')}
        onPress={() => openSheet('menu')}
      />
    </>
  );

  return (
    <>
      {isExpanded ? (
        <ProjectHero project={project} actions={actions} />
      ) : (
        <View style={{ paddingTop: insets.top }}>
          <ScreenHeader
            title={getProjectTitle(project)}
            subtitle={getProjectSubtitle(project)}
            actions={actions}
          />
        </View>
      )}
      <ProjectShareSheet projectId={project.id} {...getSheetProps('share')} />
      <ProjectMenu
        project={project}
        onImport={onImport}
        onSelectPhotos={onSelectPhotos}
        {...getSheetProps('menu')}
      />
    </>
  );
};

export default ProjectHeader;
