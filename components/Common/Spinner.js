import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';

const Spinner = ({ color = 'accent', ...indicatorProps }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} {...indicatorProps} />
  );
};

export default Spinner;
