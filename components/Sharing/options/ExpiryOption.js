import { useState } from 'react';

import { getSiteDate } from '../../../tools/domain/captureTime';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import SwitchRow from '../../Common/SwitchRow';
import { useAsyncAction } from '../../Common/useAsyncAction';
import ExpirySheet from '../ExpirySheet';

const ExpiryOption = ({ link, needsNetwork, onChange }) => {
  const { t, formatDayHeading, formatSiteDate } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });
  const expiryDay = link.expiresAt && getSiteDate(link.expiresAt);

  const describeExpiry = () => {
    if (!expiryDay) return t('sharing.expiry.off');
    return link.state === 'expired'
      ? t('sharing.expiry.expired', { date: formatSiteDate(expiryDay) })
      : t('sharing.expiry.on', { day: formatDayHeading(expiryDay) });
  };

  return (
    <>
      <SwitchRow
        title={t('sharing.expiry.title')}
        subtitle={describeExpiry()}
        value={Boolean(expiryDay)}
        isLoading={isPending}
        needsNetwork={needsNetwork}
        onValueChange={() => setIsSheetVisible(true)}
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

export default ExpiryOption;
