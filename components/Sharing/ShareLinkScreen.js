import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import Screen from '../Common/Screen';
import NewLinkScreen from './NewLinkScreen';
import SavedLinkScreen from './SavedLinkScreen';
import { useShareText } from './useShareText';

const ShareLinkScreen = ({ navigation, route }) => {
  const { projectId, linkId, captureIds } = route.params;
  const { t } = useTranslation();
  const canShare = usePermission('share');
  const shareText = useShareText();

  const openNewLink = () => navigation.replace('ShareLink', { projectId });

  const handleCreated = (link) => {
    if (!navigation.isFocused()) return;
    navigation.setParams({ linkId: link.id });
    shareText(link.url);
  };

  if (linkId) return <SavedLinkScreen linkId={linkId} onReplace={openNewLink} />;
  if (!canShare) {
    return (
      <Screen title={t('sharing.title')}>
        <EmptyState icon="link-outline" title={t('sharing.viewerNotice')} />
      </Screen>
    );
  }
  return (
    <NewLinkScreen projectId={projectId} initialCaptureIds={captureIds} onCreated={handleCreated} />
  );
};

export default ShareLinkScreen;
