import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';
import { useCopyText } from './useCopyText';

const CopyButton = ({ text }) => {
  const { t } = useTranslation();
  const copyText = useCopyText(text, t('common.copied'));

  return <Button variant="text" label={t('common.copy')} onPress={copyText} />;
};

export default CopyButton;
