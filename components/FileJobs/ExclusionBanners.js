import { useState } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import PendingCapturesSheet from './PendingCapturesSheet';

/** What a report or an export leaves out. pendingCaptures is `[{id, takenAt}]`. */
const ExclusionBanners = ({ pendingCaptures, internalCount, bannerStyle }) => {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {pendingCaptures.length > 0 && (
        <Banner
          icon="time-outline"
          message={t('reports.excluded.pending', { count: pendingCaptures.length })}
          actionLabel={t('reports.excluded.see')}
          onAction={() => setIsSheetVisible(true)}
          style={bannerStyle}
        />
      )}
      {internalCount > 0 && (
        <Banner
          tone="accent"
          icon="eye-off-outline"
          message={t('reports.excluded.internal', { count: internalCount })}
          style={bannerStyle}
        />
      )}
      <PendingCapturesSheet
        isVisible={isSheetVisible && pendingCaptures.length > 0}
        pendingCaptures={pendingCaptures}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default ExclusionBanners;
