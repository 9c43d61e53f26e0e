import { pairCaptures } from '../../../tools/actions/pairCaptures';
import { listCaptures } from '../../../tools/database/captures';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { usePageLimit } from '../../../tools/hooks/usePageLimit';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import EmptyState from '../../Common/EmptyState';
import ErrorState from '../../Common/ErrorState';
import Sheet from '../../Common/Sheet';
import { useAsyncAction } from '../../Common/useAsyncAction';
import CaptureGrid from '../../Grid/CaptureGrid';
import GridSkeleton from '../../Grid/GridSkeleton';

const PAGE_SIZE = 120;

const CandidateGrid = ({ capture, onTakePhoto, onClose }) => {
  const session = useSession();
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const { data, error, retry } = useDatabaseQuery(listCaptures, {
    projectId: capture.projectId,
    limit,
  });
  const { runAction: pairWithPhoto } = useAsyncAction(async (photo) => {
    onClose();
    await pairCaptures(session, { captures: [capture, photo] });
  });

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data) return <GridSkeleton />;
  const photos = data.filter(({ id, kind }) => kind === 'photo' && id !== capture.id);
  if (photos.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title={t('grid.nothingToPick')}
        actionLabel={t('camera.after.title')}
        actionIcon="camera"
        onAction={onTakePhoto}
      />
    );
  }
  return (
    <CaptureGrid
      captures={photos}
      onPressCapture={pairWithPhoto}
      onEndReached={() => loadMore(data.length)}
    />
  );
};

const PairPickerSheet = ({ capture, isVisible, onTakePhoto, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('capture.pair.pick')}
      subtitle={t('capture.pair.pickHint')}
      isTall
      isPadded={false}
      isScrollable={false}
      onClose={onClose}
    >
      <CandidateGrid capture={capture} onTakePhoto={onTakePhoto} onClose={onClose} />
    </Sheet>
  );
};

export default PairPickerSheet;
