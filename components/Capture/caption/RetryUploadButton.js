import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { retryUploads } from '../../../tools/actions/manageUploads';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Button from '../../Common/Button';
import { useAsyncAction } from '../../Common/useAsyncAction';

const RetryUploadButton = ({ upload }) => {
  const session = useSession();
  const { t } = useTranslation();
  const { runAction: retryUpload } = useAsyncAction(() =>
    retryUploads(session, { uploads: [upload] }),
  );

  return (
    <Button
      variant="outline"
      isCompact
      icon="refresh"
      label={t('uploads.retry')}
      onPress={retryUpload}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
});

export default RetryUploadButton;
