import { useMemo, useState } from 'react';

import { listCaptures } from '../../../tools/database/captures';
import { MAX_LINK_CAPTURE_COUNT, isShareableCapture } from '../../../tools/domain/shareLinks';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ListRow from '../../Common/ListRow';
import OptionSheet from '../../Common/OptionSheet';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useToast } from '../../Common/useToast';
import CapturePickerSheet from '../../Grid/CapturePickerSheet';

const ScopeOption = ({ link, needsNetwork, onChange }) => {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickedIds, setPickedIds] = useState([]);
  const showToast = useToast();
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });
  const { data: captures } = useDatabaseQuery(listCaptures, { projectId: link.projectId });
  const shareableCaptures = useMemo(() => captures?.filter(isShareableCapture) ?? [], [captures]);

  const options = [
    {
      value: 'project',
      icon: 'albums-outline',
      label: t('sharing.scope.project'),
      subtitle: t('sharing.scope.projectEffect'),
    },
    {
      value: 'selection',
      icon: 'checkmark-done-outline',
      label: t('sharing.scope.choose'),
      subtitle: t('sharing.scope.selectionEffect'),
    },
  ];

  const openPicker = () => {
    setPickedIds(link.captureIds);
    setIsPickerVisible(true);
  };

  const closePicker = () => {
    if (pickedIds.length > MAX_LINK_CAPTURE_COUNT) {
      const message = t('sharing.scope.limit', { count: MAX_LINK_CAPTURE_COUNT });
      showToast({ tone: 'danger', message });
      return;
    }
    setIsPickerVisible(false);
    if (pickedIds.length > 0) runAction({ all: false, captureIds: pickedIds });
    else showToast({ message: t('sharing.scope.unchanged') });
  };

  return (
    <>
      <ListRow
        title={
          link.all
            ? t('sharing.scope.project')
            : t('sharing.scope.selection', { count: link.captureCount })
        }
        subtitle={t(link.all ? 'sharing.scope.projectEffect' : 'sharing.scope.selectionEffect')}
        isDisabled={link.isFrozen}
        isLoading={isPending}
        needsNetwork={needsNetwork}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        isVisible={isMenuVisible}
        title={t('sharing.scope.title')}
        options={options}
        value={link.all ? 'project' : 'selection'}
        onChange={(scope) => (scope === 'project' ? runAction({ all: true }) : openPicker())}
        onClose={() => setIsMenuVisible(false)}
      />
      <CapturePickerSheet
        isVisible={isPickerVisible}
        captures={shareableCaptures}
        title={t('sharing.scope.choose')}
        selectedIds={pickedIds}
        onChange={setPickedIds}
        onClose={closePicker}
      />
    </>
  );
};

export default ScopeOption;
