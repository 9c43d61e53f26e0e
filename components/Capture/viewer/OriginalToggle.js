import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import OverlayPill from '../../Camera/OverlayPill';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';

const OriginalToggle = ({ isOriginalShown, isAvailable, onPress, style }) => {
  const { t } = useTranslation();
  const actionKey = isOriginalShown ? 'showMarkup' : 'showOriginal';
  const label = t(`capture.viewer.${isAvailable ? actionKey : 'connectForOriginal'}`);
  const color = isAvailable ? 'onOverlay' : 'body';

  return (
    <OverlayPill
      aria-label={label}
      disabled={!isAvailable}
      hitSlop={6}
      onPress={onPress}
      style={[styles.pill, style]}
    >
      <Icon name={isOriginalShown ? 'brush-outline' : 'eye-outline'} size={16} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </OverlayPill>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 36, maxWidth: '75%', paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

export default OriginalToggle;
