import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { useDevicePermission } from '../../tools/hooks/useDevicePermission';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { useServices } from '../../tools/hooks/useRuntime';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import DarkTheme from '../Common/DarkTheme';
import IconButton from '../Common/IconButton';
import CameraDeniedMessage from './CameraDeniedMessage';
import CameraOverlay from './CameraOverlay';
import { CONTROL_COLUMN_STYLE } from './controlColumnStyle';
import ScannerFrame from './ScannerFrame';
import TitlePill from './TitlePill';

const ALL_BARCODE_TYPES = [
  'aztec',
  'codabar',
  'code128',
  'code39',
  'code93',
  'datamatrix',
  'ean13',
  'ean8',
  'itf14',
  'pdf417',
  'qr',
  'upc_a',
  'upc_e',
];

const ScannerContent = ({
  title,
  subtitle,
  hint,
  isContinuous = false,
  isPaused = false,
  barcodeTypes = ALL_BARCODE_TYPES,
  onScan,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { CameraView, haptics } = useServices();
  const status = useDevicePermission('camera');
  const isScreenActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasScanned, setHasScanned] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  // The camera repeats the event on every frame, faster than state updates.
  const scannedValuesRef = useRef(new Set());

  const handleBarcodeScanned = ({ type, data, raw }) => {
    // On Android, `data` is a display text that omits parts of structured codes.
    const value = raw ?? data;
    const scannedValues = scannedValuesRef.current;
    const isRepeat = isContinuous ? scannedValues.has(value) : scannedValues.size > 0;
    if (isPaused || isRepeat || !value) return;
    scannedValues.add(value);
    setHasScanned(!isContinuous);
    haptics.playSuccess();
    onScan({ value, format: type });
  };

  if (status === 'denied') {
    return <CameraDeniedMessage onClose={onClose}>{children}</CameraDeniedMessage>;
  }

  return (
    <View style={styles.screen}>
      {status === 'granted' && isScreenActive && (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes }}
          enableTorch={isTorchOn}
          onBarcodeScanned={handleBarcodeScanned}
          onCameraReady={() => setHasMountError(false)}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScannerFrame hasScanned={hasScanned} />
      <CameraOverlay
        onClose={onClose}
        header={
          <TitlePill
            icon="barcode-outline"
            title={title ?? t('camera.scanner.title')}
            subtitle={subtitle}
          />
        }
      >
        <View style={styles.footer}>
          <View style={styles.hintRow}>
            <AppText variant="label" isCentered style={styles.hint}>
              {hasMountError ? t('camera.notices.mountError') : (hint ?? t('camera.scanner.hint'))}
            </AppText>
            <IconButton
              variant="overlay"
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'warning' : undefined}
              label={t('camera.scanner.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.torch}
            />
          </View>
          {children}
        </View>
      </CameraOverlay>
    </View>
  );
};

/**
 * A full-screen scanner. It calls onScan({value, format}) for the first code only, or with
 * isContinuous once for each different code, and for none while isPaused.
 * children, such as a button to type the code, also show when the camera is denied.
 */
const CodeScanner = (props) => (
  <DarkTheme>
    <ScannerContent {...props} />
  </DarkTheme>
);

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { ...CONTROL_COLUMN_STYLE, gap: spacing.md, marginTop: 'auto' },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The margin equals the torch's width and gap, which centers the hint under the frame.
  hint: { flex: 1, marginLeft: CONTROL_HEIGHT + spacing.sm },
  torch: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));

export default CodeScanner;
