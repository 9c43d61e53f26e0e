import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, GUTTER, spacing } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';
import { useBottomInset } from '../Common/useBottomInset';
import { CONTROL_COLUMN_STYLE } from './controlColumnStyle';

/** Lays controls over a viewfinder, inside the safe area. Touches between them pass through. */
const CameraOverlay = ({ header, onClose, children }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: bottomInset + spacing.lg,
  };

  return (
    <>
      <LinearGradient colors={[colors.scrim, 'transparent']} style={[styles.scrim, styles.top]} />
      <LinearGradient
        colors={['transparent', colors.scrim]}
        style={[styles.scrim, styles.bottom]}
      />
      <View style={[styles.controls, safeAreaStyle]}>
        <View style={styles.header}>
          {onClose && (
            <IconButton
              variant="overlay"
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          )}
          {header}
        </View>
        {children}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: 150 },
  bottom: { bottom: 0, height: 240 },
  controls: { flex: 1, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  header: {
    ...CONTROL_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  close: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});

export default CameraOverlay;
