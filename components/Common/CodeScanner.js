import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useDevicePermission } from '../../tools/hooks/useDevicePermission';
import { useServices } from '../../tools/hooks/useRuntime';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import EmptyState from './EmptyState';

/** A framed viewfinder that calls `onScan({ value, format })` once for each new code in view. */
const CodeScanner = ({ barcodeTypes, hint, isTorchOn = false, onScan }) => {
  const styles = useStyles();
  const { CameraView, haptics, permissions } = useServices();
  const { t } = useTranslation();
  const permissionStatus = useDevicePermission('camera');
  const lastValueRef = useRef(null);

  const handleBarcode = ({ raw, data, type }) => {
    const value = raw ?? data;
    if (value === lastValueRef.current) return;
    lastValueRef.current = value;
    haptics.playSuccess();
    onScan({ value, format: type });
  };

  if (permissionStatus === null) return <View style={styles.container} />;
  if (permissionStatus !== 'granted') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('common.scanner.deniedTitle')}
        message={t('common.scanner.deniedMessage')}
        actionLabel={t('common.scanner.openSettings')}
        onAction={() => permissions.openSystemSettings()}
      />
    );
  }
  return (
    <View style={styles.container}>
      <CameraView
        barcodeScannerSettings={{ barcodeTypes }}
        enableTorch={isTorchOn}
        onBarcodeScanned={handleBarcode}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
      <View style={styles.hint}>
        <AppText variant="label" color="onOverlay" isCentered>
          {hint}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    overflow: 'hidden',
    padding: spacing.lg,
  },
  frame: {
    width: 240,
    height: 240,
    borderColor: colors.onOverlay,
    borderRadius: radius.lg,
    borderWidth: 3,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.overlay,
    borderRadius: radius.lg,
  },
}));

export default CodeScanner;
