import { Pressable, StyleSheet } from 'react-native';

const Touchable = ({ isDisabled = false, style, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
