import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

export const useLinkSharing = (link) => {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useToast();

  const { runAction: copyLink } = useAsyncAction(async () => {
    await clipboard.copyText(link.url);
    showToast({ tone: 'success', message: t('sharing.copied') });
  });
  const { runAction: shareLink } = useAsyncAction(() => sharing.shareText(link.url));

  return { copyLink, shareLink };
};
