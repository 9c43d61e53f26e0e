import { useState } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import OnlineButton from '../Common/OnlineButton';
import { useAsyncAction } from '../Common/useAsyncAction';
import ExpirySheet from './ExpirySheet';

const ExtendLinkButton = ({ link, onChange }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });

  return (
    <>
      <OnlineButton
        label={t('sharing.extend')}
        icon="calendar-outline"
        isLoading={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExpirySheet
        isVisible={isSheetVisible}
        link={link}
        onChange={runAction}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default ExtendLinkButton;
