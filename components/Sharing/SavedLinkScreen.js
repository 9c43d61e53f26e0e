import { updateLink } from '../../tools/actions/editLinks';
import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import CopyField from '../Common/CopyField';
import OnlineButton from '../Common/OnlineButton';
import QueryFallback from '../Common/QueryFallback';
import Screen from '../Common/Screen';
import ExcludedCapturesBanner from './ExcludedCapturesBanner';
import ExtendLinkButton from './ExtendLinkButton';
import LinkCounts from './LinkCounts';
import LinkOptions from './LinkOptions';
import LinkPreviewCard from './LinkPreviewCard';
import LinkSkeleton from './LinkSkeleton';
import RevokeLinkButton from './RevokeLinkButton';
import { useLink, useLinkAction } from './useLinks';
import { useShareText } from './useShareText';

const SavedLinkScreen = ({ linkId, onReplace }) => {
  const { t, formatDate } = useTranslation();
  const canShare = usePermission('share');
  const { data: link, error, refetch } = useLink(linkId);
  const saveChanges = useLinkAction(updateLink);
  const shareText = useShareText();

  if (!link) {
    return (
      <Screen title={t('sharing.title')} isScrollable>
        <QueryFallback area="sharing" error={error} onRetry={refetch} skeleton={<LinkSkeleton />} />
      </Screen>
    );
  }

  const isEditable = canShare && link.state !== 'revoked';
  const isShareable = canShare && link.state === 'active' && link.url !== null;
  const saveFields = (fields) => saveChanges({ linkId, fields });
  const mainButtonsByState = {
    active: isShareable && (
      <OnlineButton
        label={t('sharing.share')}
        icon="share-outline"
        onPress={() => shareText(link.url)}
      />
    ),
    expired: <ExtendLinkButton link={link} onChange={saveFields} />,
    revoked: <OnlineButton label={t('sharing.newLink')} icon="add" onPress={onReplace} />,
  };

  return (
    <Screen
      title={t('sharing.title')}
      isScrollable
      footer={canShare && mainButtonsByState[link.state]}
    >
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
      {isEditable && link.isFrozen && (
        <Banner icon="person-remove-outline" message={t('sharing.errors.link_frozen')}>
          <OnlineButton
            variant="outline"
            label={t('sharing.newLink')}
            icon="add"
            onPress={onReplace}
          />
        </Banner>
      )}
      {isEditable && <ExcludedCapturesBanner link={link} />}
      <LinkCounts link={link} />
      {isShareable && <CopyField text={link.url} />}
      {isEditable && (
        <>
          <LinkOptions link={link} needsNetwork onChange={saveFields} />
          <RevokeLinkButton linkId={linkId} />
        </>
      )}
      {!canShare && <Banner tone="accent" message={t('sharing.viewerNotice')} />}
    </Screen>
  );
};

export default SavedLinkScreen;
