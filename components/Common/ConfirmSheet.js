import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import OnlineButton from './OnlineButton';
import Sheet from './Sheet';
import { useAsyncAction } from './useAsyncAction';

const OpenConfirmSheet = ({
  title,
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

  const footer = (
    <>
      <ErrorBanner error={error} area={errorArea} />
      <ConfirmButton
        variant={isDanger ? 'danger' : 'filled'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={runAction}
      />
      <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={() => onClose()} />
    </>
  );

  return (
    <Sheet isVisible title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && <AppText color="body">{message}</AppText>}
      {children}
    </Sheet>
  );
};

/** Closes once `onConfirm` has resolved, and shows the error if it rejects. */
const ConfirmSheet = ({ isVisible, ...sheetProps }) =>
  isVisible ? <OpenConfirmSheet {...sheetProps} /> : null;

export default ConfirmSheet;
