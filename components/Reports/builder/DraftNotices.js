import { MAX_REPORT_PHOTO_COUNT } from '../../../tools/domain/reportDraft';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Banner from '../../Common/Banner';
import ExclusionBanners from '../../FileJobs/ExclusionBanners';
import UnsentCapturesNotice from '../../Projects/UnsentCapturesNotice';

const DraftNotices = ({ draft, projectId }) => {
  const { t } = useTranslation();

  return (
    <>
      {draft.photos.length > MAX_REPORT_PHOTO_COUNT && (
        <Banner
          tone="danger"
          message={t('reports.photos.limit', { count: MAX_REPORT_PHOTO_COUNT })}
        />
      )}
      <ExclusionBanners
        pendingCaptures={draft.pendingCaptures}
        internalCount={draft.internalCaptures.length}
      />
      {draft.unsentAnnotationCount > 0 && (
        <Banner
          icon="brush-outline"
          message={t('reports.excluded.annotations', { count: draft.unsentAnnotationCount })}
        />
      )}
      <UnsentCapturesNotice projectId={projectId} />
    </>
  );
};

export default DraftNotices;
