import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';

/** `value` runs from 0 to 1. */
const OverlaySlider = ({ label, minimumIcon, maximumIcon, value, onValueChange }) => {
  const { colors } = useTheme();

  return (
    <OverlayPill>
      <Icon name={minimumIcon} size={18} />
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        value={value}
        onValueChange={onValueChange}
        tapToSeek
        thumbTintColor={colors.onOverlay}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inactive}
        style={styles.slider}
      />
      <Icon name={maximumIcon} size={18} />
    </OverlayPill>
  );
};

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
});

export default OverlaySlider;
