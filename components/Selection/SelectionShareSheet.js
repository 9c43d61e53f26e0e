import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import { CAPTURE_SHARE_OPTIONS } from '../Projects/ProjectShareSheet';

/** A link or report belongs to one project, so a null projectId disables both. */
const SelectionShareSheet = ({ projectId, captures, onDone, ...sheetProps }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();

  const openRoute = (route) => {
    const oldestFirst = [...captures].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
    navigation.navigate(route, { projectId, captureIds: oldestFirst.map(({ id }) => id) });
    onDone();
  };

  return (
    <ActionSheet
      title={t('common.photoCount', { count: captures.length })}
      subtitle={projectId ? null : t('selection.oneProjectOnly')}
      actions={CAPTURE_SHARE_OPTIONS.map(({ key, icon, route }) => ({
        icon,
        label: t(`projects.share.${key}`),
        needsNetwork: true,
        isDisabled: !projectId,
        onPress: () => openRoute(route),
      }))}
      {...sheetProps}
    />
  );
};

export default SelectionShareSheet;
