import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';

/** A Button for an action that needs the server. Offline, it is disabled and gives the reason. */
const OnlineButton = (buttonProps) => {
  const { isOnline } = useConnectivity();
  const { t } = useTranslation();

  if (isOnline) return <Button {...buttonProps} />;
  return (
    <Button
      {...buttonProps}
      isDisabled
      icon="cloud-offline-outline"
      hint={t('common.connectToUse')}
    />
  );
};

export default OnlineButton;
