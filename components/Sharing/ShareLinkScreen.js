import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import Screen from '../Common/Screen';
import NewLinkScreen from './NewLinkScreen';
import SavedLinkScreen from './SavedLinkScreen';

const ShareLinkScreen = ({ navigation, route }) => {
  const { projectId, linkId, captureIds } = route.params;
  const { t } = useTranslation();
  const canShare = usePermission('share');

  if (linkId) return <SavedLinkScreen linkId={linkId} />;
  if (!canShare) {
    return (
      <Screen title={t('sharing.title')}>
        <EmptyState icon="link-outline" title={t('sharing.viewerNotice')} />
      </Screen>
    );
  }
  return (
    <NewLinkScreen
      projectId={projectId}
      initialCaptureIds={captureIds}
      onCreated={(link) => navigation.setParams({ linkId: link.id })}
    />
  );
};

export default ShareLinkScreen;
