import { useState } from 'react';

import { revokeLink } from '../../tools/actions/editLinks';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ConfirmSheet from '../Common/ConfirmSheet';
import OnlineButton from '../Common/OnlineButton';
import { useLinkAction } from './useLinks';

const RevokeLinkButton = ({ linkId }) => {
  const { t } = useTranslation();
  const sendRevocation = useLinkAction(revokeLink);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <OnlineButton
        variant="danger"
        label={t('sharing.revoke.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('sharing.revoke.title')}
        message={t('sharing.revoke.message')}
        confirmLabel={t('sharing.revoke.confirm')}
        needsNetwork
        errorArea="sharing"
        onConfirm={() => sendRevocation({ linkId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RevokeLinkButton;
