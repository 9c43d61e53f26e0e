import { useState } from 'react';

import { saveItemScan } from '../../../tools/actions/editChecklists';
import { getChecklist } from '../../../tools/database/checklists';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import CodeScanner from '../../Camera/CodeScanner';
import Button from '../../Common/Button';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useCloseScreen } from '../../Common/useCloseScreen';
import TypedCodeSheet from '../TypedCodeSheet';

const ChecklistScannerScreen = ({ route }) => {
  const { checklistId, itemId } = route.params;
  const session = useSession();
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [isTyping, setIsTyping] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const { data: checklist } = useDatabaseQuery(getChecklist, { checklistId });
  const item = checklist?.items.find(({ id }) => id === itemId);

  const saveAndClose = async (scan) => {
    await saveItemScan(session, { checklistId, itemId, ...scan });
    closeScreen();
  };
  const { runAction: saveScan } = useAsyncAction(saveAndClose);

  const handleScan = async (scan) => {
    if (!(await saveScan(scan))) setFailureCount(failureCount + 1);
  };

  return (
    <CodeScanner
      // A scanner reports one code, so a failed save needs a new one.
      key={failureCount}
      title={item?.title}
      subtitle={checklist?.name}
      isPaused={isTyping}
      onScan={handleScan}
      onClose={closeScreen}
    >
      <Button
        variant="outline"
        icon="keypad-outline"
        label={t('checklists.scan.type')}
        isDisabled={!item}
        onPress={() => setIsTyping(true)}
      />
      {item && (
        <TypedCodeSheet
          isVisible={isTyping}
          item={item}
          onSubmit={saveAndClose}
          onClose={() => setIsTyping(false)}
        />
      )}
    </CodeScanner>
  );
};

export default ChecklistScannerScreen;
