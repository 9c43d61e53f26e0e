import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from './Banner';

const ErrorBanner = ({ error, area, onRetry, style }) => {
  const { t, getErrorMessage } = useTranslation();

  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error, area, { hasRetryButton: Boolean(onRetry) })}
      actionLabel={onRetry && t('common.retry')}
      onAction={() => onRetry()}
      style={style}
    />
  );
};

export default ErrorBanner;
