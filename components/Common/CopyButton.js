import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

const CopyButton = ({ text }) => {
  const { clipboard } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction: copyText } = useAsyncAction(async () => {
    await clipboard.copyText(text);
    showToast({ tone: 'success', message: t('common.copied') });
  });

  return <Button variant="text" label={t('common.copy')} onPress={copyText} />;
};

export default CopyButton;
