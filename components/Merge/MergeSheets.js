import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { mergeProjects } from '../../tools/actions/mergeProjects';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from '../Common/ConfirmSheet';
import { useToast } from '../Common/useToast';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';
import MergeConsequences from './MergeConsequences';

/** Asks which project takes the contents of `project`, confirms, and then opens that project. */
const MergeSheets = ({ project, isVisible, onClose }) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const [target, setTarget] = useState(null);

  const mergeIntoTarget = async () => {
    await mergeProjects(session, { sourceProjectId: project.id, targetProjectId: target.id });
    if (navigation.isFocused()) navigation.replace('Project', { projectId: target.id });
    showToast({ tone: 'success', message: t('merge.merged', { name: getProjectTitle(target) }) });
  };

  return (
    <>
      <ProjectPickerSheet
        isVisible={isVisible}
        title={t('merge.pickTitle')}
        excludedProjectId={project.id}
        onSelect={setTarget}
        onClose={onClose}
      />
      <ConfirmSheet
        isVisible={Boolean(target)}
        title={t('merge.confirmTitle')}
        confirmLabel={t('merge.confirm')}
        errorArea="merge"
        needsNetwork
        onConfirm={mergeIntoTarget}
        onClose={() => setTarget(null)}
      >
        <MergeConsequences source={project} target={target} />
      </ConfirmSheet>
    </>
  );
};

export default MergeSheets;
