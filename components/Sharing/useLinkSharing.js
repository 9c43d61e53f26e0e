import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useCopyText } from '../Common/useCopyText';

export const useLinkSharing = (link) => {
  const { t } = useTranslation();
  const { sharing } = useServices();

  const copyLink = useCopyText(link?.url, t('sharing.copied'));
  const { runAction: shareLink } = useAsyncAction(() => sharing.shareText(link.url));

  return { copyLink, shareLink };
};
