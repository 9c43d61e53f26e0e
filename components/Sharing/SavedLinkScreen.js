import { updateLink } from '../../tools/actions/editLinks';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import OnlineButton from '../Common/OnlineButton';
import QueryFallback from '../Common/QueryFallback';
import Screen from '../Common/Screen';
import ExcludedCapturesBanner from './ExcludedCapturesBanner';
import LinkAddress from './LinkAddress';
import LinkCounts from './LinkCounts';
import LinkOptions from './LinkOptions';
import LinkPreviewCard from './LinkPreviewCard';
import LinkSkeleton from './LinkSkeleton';
import RevokeLinkButton from './RevokeLinkButton';
import { useLink, useLinkAction } from './useLinks';
import { useLinkSharing } from './useLinkSharing';

const SavedLinkScreen = ({ linkId }) => {
  const { t, formatDate } = useTranslation();
  const canShare = usePermission('share');
  const { data: link, error, refetch } = useLink(linkId);
  const saveChanges = useLinkAction(updateLink);
  const { copyLink, shareLink } = useLinkSharing(link);

  if (!link) {
    return (
      <Screen title={t('sharing.title')} isScrollable>
        <QueryFallback area="sharing" error={error} onRetry={refetch} skeleton={<LinkSkeleton />} />
      </Screen>
    );
  }

  const isEditable = canShare && link.state !== 'revoked';
  const isShareable = canShare && link.state === 'active' && link.url !== null;
  const footer = isShareable && (
    <OnlineButton label={t('sharing.share')} icon="share-outline" onPress={shareLink} />
  );

  return (
    <Screen title={t('sharing.title')} isScrollable footer={footer}>
      <LinkPreviewCard link={link} />
      {link.state === 'revoked' && (
        <Banner
          tone="danger"
          icon="unlink-outline"
          message={t('sharing.revokedNotice', { date: formatDate(link.revokedAt) })}
        />
      )}
      {isEditable && link.state === 'expired' && (
        <Banner icon="time-outline" message={t('sharing.expiredNotice')} />
      )}
      {isEditable && <ExcludedCapturesBanner link={link} />}
      <LinkCounts link={link} />
      {isShareable && <LinkAddress url={link.url} onCopy={copyLink} />}
      {isEditable && (
        <>
          <LinkOptions
            link={link}
            needsNetwork
            onChange={(fields) => saveChanges({ linkId, fields })}
          />
          <RevokeLinkButton linkId={linkId} />
        </>
      )}
      {!canShare && <Banner tone="accent" message={t('sharing.viewerNotice')} />}
    </Screen>
  );
};

export default SavedLinkScreen;
