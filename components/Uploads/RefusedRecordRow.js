import { useState } from 'react';

import { discardRefusedCreate, retryRefusedCreate } from '../../tools/actions/manageUploads';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import DiscardSheet from './DiscardSheet';

const NAMED_ENTITY_TYPES = ['project', 'checklist', 'checklistTemplate'];

/** A record made on this phone that the server refused. `entry` is from listRefusedCreates. */
const RefusedRecordRow = ({ entry }) => {
  const session = useSession();
  const { t, getErrorMessage } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const { runAction: retryCreate } = useAsyncAction(() => retryRefusedCreate(session, { entry }));
  const closeSheet = () => setOpenSheet(null);
  const kindName = t(
    `uploads.kinds.${NAMED_ENTITY_TYPES.includes(entry.entityType) ? entry.entityType : 'other'}`,
  );
  const title = entry.payload.name ?? kindName;

  return (
    <>
      <ListRow
        isStrong
        icon="alert-circle"
        iconColor="danger"
        title={title}
        subtitle={kindName}
        onPress={() => setOpenSheet('menu')}
      >
        <AppText variant="detail" color="danger">
          {getErrorMessage(entry.refusalCode, 'uploads')}
        </AppText>
      </ListRow>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={title}
        actions={[
          { icon: 'refresh', label: t('uploads.retry'), onPress: retryCreate },
          {
            icon: 'trash-outline',
            label: t('uploads.discard.action'),
            isDanger: true,
            onPress: () => setOpenSheet('discard'),
          },
        ]}
        onClose={closeSheet}
      />
      <DiscardSheet
        isVisible={openSheet === 'discard'}
        onConfirm={() => discardRefusedCreate(session, { entry })}
        onClose={closeSheet}
      />
    </>
  );
};

export default RefusedRecordRow;
