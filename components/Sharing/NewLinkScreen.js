import { MAX_LINK_CAPTURE_COUNT } from '../../tools/domain/shareLinks';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import ErrorBanner from '../Common/ErrorBanner';
import ErrorState from '../Common/ErrorState';
import OnlineButton from '../Common/OnlineButton';
import Screen from '../Common/Screen';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import ExcludedCapturesBanner from './ExcludedCapturesBanner';
import LinkOptions from './LinkOptions';
import LinkPreviewCard from './LinkPreviewCard';
import LinkSkeleton from './LinkSkeleton';
import { useLinkDraft } from './useLinkDraft';

const NewLinkScreen = ({ projectId, initialCaptureIds, onCreated }) => {
  const { t } = useTranslation();
  const { draft, isDirty, capturesQuery, changeDraft, saveDraft } = useLinkDraft({
    projectId,
    initialCaptureIds,
  });
  const { discardSheet } = useDiscardGuard(isDirty);
  const { runAction, isPending, error } = useAsyncAction(async () => onCreated(await saveDraft()), {
    hasErrorToast: false,
  });
  const hasValidScope =
    draft.all || (draft.captureCount > 0 && draft.captureCount <= MAX_LINK_CAPTURE_COUNT);

  if (!capturesQuery.data) {
    return (
      <Screen title={t('sharing.newLink')} isScrollable>
        {capturesQuery.error ? (
          <ErrorState error={capturesQuery.error} onRetry={capturesQuery.retry} />
        ) : (
          <LinkSkeleton />
        )}
        {discardSheet}
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={error} area="sharing" />
      <OnlineButton
        label={t('sharing.create')}
        icon="share-outline"
        isLoading={isPending}
        isDisabled={!hasValidScope}
        onPress={runAction}
      />
    </>
  );

  return (
    <Screen title={t('sharing.newLink')} isScrollable footer={footer}>
      <LinkPreviewCard link={draft} />
      <ExcludedCapturesBanner link={draft} />
      {!hasValidScope && (
        <Banner
          tone="accent"
          message={t('sharing.scope.limit', { count: MAX_LINK_CAPTURE_COUNT })}
        />
      )}
      <LinkOptions link={draft} onChange={changeDraft} />
      {discardSheet}
    </Screen>
  );
};

export default NewLinkScreen;
