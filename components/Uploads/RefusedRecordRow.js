import { discardRefusedCreate, retryRefusedCreate } from '../../tools/actions/manageUploads';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useSheets } from '../Common/useSheets';
import DiscardSheet from './DiscardSheet';

const NAMED_ENTITY_TYPES = ['project', 'checklist', 'checklistTemplate'];

/** A record made on this phone that the server refused. `entry` is from listRefusedCreates. */
const RefusedRecordRow = ({ entry }) => {
  const session = useSession();
  const { t, getErrorMessage } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();
  const { runAction: retryCreate } = useAsyncAction(() => retryRefusedCreate(session, { entry }));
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
        onPress={() => openSheet('menu')}
      >
        <AppText variant="detail" color="danger">
          {getErrorMessage(entry.refusalCode, 'uploads')}
        </AppText>
      </ListRow>
      <ActionSheet
        {...getSheetProps('menu')}
        title={title}
        actions={[
          { icon: 'refresh', label: t('uploads.retry'), onPress: retryCreate },
          {
            icon: 'trash-outline',
            label: t('uploads.discard.action'),
            isDanger: true,
            onPress: () => openSheet('discard'),
          },
        ]}
      />
      <DiscardSheet
        {...getSheetProps('discard')}
        onConfirm={() => discardRefusedCreate(session, { entry })}
      />
    </>
  );
};

export default RefusedRecordRow;
