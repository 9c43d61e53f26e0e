import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { discardRefusedCreate, retryRefusedCreate } from '../../tools/actions/manageUploads';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useSheets } from '../Common/useSheets';
import DiscardSheet from './DiscardSheet';
import UploadThumbnail from './UploadThumbnail';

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
        leading={<UploadThumbnail upload={{ kind: 'record' }} />}
        trailing={<Icon name="alert-circle" color="danger" />}
        title={title}
        onPress={() => openSheet('menu')}
        style={styles.row}
      >
        <View>
          <AppText variant="detail" color="body">
            {kindName}
          </AppText>
          <AppText variant="detail" color="danger">
            {getErrorMessage(entry.refusalCode, 'uploads')}
          </AppText>
        </View>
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

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: spacing.md },
});

export default RefusedRecordRow;
