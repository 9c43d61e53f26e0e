import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';

import { useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from './EmptyState';

const CrashScreen = ({ onRetry }) => {
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
        style={{ backgroundColor: colors.background }}
      />
    </>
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
