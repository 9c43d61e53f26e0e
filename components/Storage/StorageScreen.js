import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { MIN_FREE_BYTES_FOR_DOWNLOADS } from '../../constants/storage';
import { freeUploadedFiles } from '../../tools/actions/manageStorage';
import { listKeptProjects } from '../../tools/database/offlineRenditions';
import { getStorageUsage } from '../../tools/database/storageUsage';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import ConfirmSheet from '../Common/ConfirmSheet';
import ErrorState from '../Common/ErrorState';
import OnlineButton from '../Common/OnlineButton';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import SkeletonList from '../Common/SkeletonList';
import { useToast } from '../Common/useToast';
import KeptProjectRow from './KeptProjectRow';
import ThumbnailBudgetRow from './ThumbnailBudgetRow';
import UsageCard from './UsageCard';

const StorageScreen = () => {
  const { t, formatBytes } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: usage, error, retry } = useDatabaseQuery(getStorageUsage);
  const { data: keptProjects = [] } = useDatabaseQuery(listKeptProjects);
  const freeSpace = useQuery({
    queryKey: ['freeBytes', usage],
    queryFn: () => session.services.files.getFreeBytes(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isStorageLow = freeSpace.data < MIN_FREE_BYTES_FOR_DOWNLOADS;
  const freeLabel = t('storage.free.action', { size: formatBytes(usage?.uploadedBytes ?? 0) });

  const freeStorage = async () => {
    const freedBytes = await freeUploadedFiles(session);
    showToast(
      freedBytes > 0
        ? { tone: 'success', message: t('storage.free.done', { size: formatBytes(freedBytes) }) }
        : { message: t('storage.free.unconfirmed') },
    );
  };

  const renderContent = () => {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (freeSpace.error) return <ErrorState error={freeSpace.error} onRetry={freeSpace.refetch} />;
    if (!usage || freeSpace.isPending) return <SkeletonList rowCount={4} />;
    return (
      <>
        {isStorageLow && (
          <Banner title={t('storage.low.title')} message={t('storage.low.message')} />
        )}
        <UsageCard usage={usage} freeBytes={freeSpace.data} />
        <SectionLabel label={t('storage.offlineSection')} />
        <Card hasDividers>
          <ThumbnailBudgetRow />
          {keptProjects.map((project) => (
            <KeptProjectRow key={project.id} project={project} isStorageLow={isStorageLow} />
          ))}
        </Card>
        <AppText variant="detail">{t('storage.kept.hint')}</AppText>
      </>
    );
  };

  return (
    <Screen
      title={t('account.storage')}
      isScrollable
      footer={
        usage?.uploadedBytes > 0 && (
          <OnlineButton label={freeLabel} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      {renderContent()}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('storage.free.title')}
        message={t('storage.free.message')}
        confirmLabel={t('storage.free.confirm')}
        isDanger={false}
        needsNetwork
        onConfirm={freeStorage}
      />
    </Screen>
  );
};

export default StorageScreen;
