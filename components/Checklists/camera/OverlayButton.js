import { StyleSheet } from 'react-native';

import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import OverlayPill from '../../Common/OverlayPill';

const OverlayButton = ({ icon, label, style, onPress }) => (
  <OverlayPill onPress={onPress} style={[styles.button, style]}>
    <Icon name={icon} size={18} />
    <AppText variant="label">{label}</AppText>
  </OverlayPill>
);

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});

export default OverlayButton;
