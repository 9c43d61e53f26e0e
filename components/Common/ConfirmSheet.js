import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import OnlineButton from './OnlineButton';
import Sheet from './Sheet';
import { useAsyncAction } from './useAsyncAction';

const Confirmation = ({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDanger = true,
  needsNetwork = false,
  errorArea,
  children,
}) => {
  const { t } = useTranslation();
  const ConfirmButton = needsNetwork ? OnlineButton : Button;
  const { runAction, isPending, error } = useAsyncAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { hasErrorToast: false },
  );

  return (
    <>
      {Boolean(message) && <AppText color="body">{message}</AppText>}
      {children}
      <ErrorBanner error={error} area={errorArea} />
      <View style={styles.buttons}>
        <ConfirmButton
          variant={isDanger ? 'danger' : 'filled'}
          label={confirmLabel}
          isLoading={isPending}
          onPress={runAction}
        />
        <Button
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onClose()}
        />
      </View>
    </>
  );
};

/** Closes once `onConfirm` has resolved, and shows the error if it rejects. */
const ConfirmSheet = ({ isVisible, title, onClose, ...confirmationProps }) => (
  <Sheet isVisible={isVisible} title={title} onClose={onClose}>
    <Confirmation onClose={onClose} {...confirmationProps} />
  </Sheet>
);

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, paddingTop: spacing.sm },
});

export default ConfirmSheet;
