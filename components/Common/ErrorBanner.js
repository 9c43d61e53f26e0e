import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from './Banner';

const ErrorBanner = ({ error, area, onRetry, style }) => {
  const { t, getErrorMessage } = useTranslation();
  // errors.unknown ends with the same words as the retry button's label.
  const unknownErrorKey = onRetry ? 'errors.unknownShort' : 'errors.unknown';

  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error, area, unknownErrorKey)}
      actionLabel={onRetry && t('common.retry')}
      onAction={() => onRetry()}
      style={style}
    />
  );
};

export default ErrorBanner;
