import { listRefusedCreates } from '../../tools/database/outbox';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useUploadQueue } from '../../tools/hooks/useUploadQueue';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import Screen from '../Common/Screen';
import SkeletonList from '../Common/SkeletonList';
import UploadedToday from './UploadedToday';
import UploadList from './UploadList';

const UploadsScreen = () => {
  const { t } = useTranslation();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  const { uploads, isLoading, error, retry } = useUploadQueue();
  const { data: refusedEntries = [], isLoading: isLoadingEntries } =
    useDatabaseQuery(listRefusedCreates);
  const hasItems = uploads.length + refusedEntries.length > 0;

  const renderContent = () => {
    if (hasItems) return <UploadList uploads={uploads} refusedEntries={refusedEntries} />;
    if (isLoading || isLoadingEntries) return <SkeletonList rowCount={3} hasThumbnail />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <>
        <EmptyState
          icon="cloud-done-outline"
          iconColor="success"
          title={t('uploads.done.title')}
          message={wifiOnly ? t('uploads.done.wifiOnly') : t('uploads.done.anyConnection')}
        />
        <UploadedToday />
      </>
    );
  };

  return (
    <Screen title={t('uploads.title')} isLargeTitle isScrollable={!hasItems}>
      {renderContent()}
    </Screen>
  );
};

export default UploadsScreen;
