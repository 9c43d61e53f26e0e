import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ error, area, onRetry, style }) => {
  const { t, getErrorMessage } = useTranslation();
  const isUnreachable = error?.code === 'unreachable';

  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={isUnreachable ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error, area, { hasRetryButton: Boolean(onRetry) })}
      style={style}
    >
      {onRetry && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => onRetry()}
          style={styles.button}
        />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xl },
});

export default ErrorState;
