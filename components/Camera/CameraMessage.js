import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import { useBottomInset } from '../Common/useBottomInset';

/** Replaces the viewfinder when there is nothing to shoot with or for. */
const CameraMessage = ({ onClose, ...emptyStateProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { t } = useTranslation();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {onClose && (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      )}
      <EmptyState {...emptyStateProps} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  close: { margin: spacing.sm },
}));

export default CameraMessage;
