import { Component } from 'react';

import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from './EmptyState';
import Screen from './Screen';

const CrashScreen = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
};

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

export default ErrorBoundary;
