import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import OverlayPill from '../../Common/OverlayPill';

/** Without hasLabel it is only an icon, which covers less of a small picture. */
const OriginalToggle = ({ isOriginalShown, isAvailable, hasLabel, onPress, style }) => {
  const { t } = useTranslation();
  const actionKey = isOriginalShown ? 'showMarkup' : 'showOriginal';
  const label = t(`capture.viewer.${isAvailable ? actionKey : 'connectForOriginal'}`);
  const color = isAvailable ? 'onOverlay' : 'muted';

  return (
    <OverlayPill
      aria-label={label}
      disabled={!isAvailable}
      hitSlop={6}
      onPress={onPress}
      style={[styles.pill, !hasLabel && styles.iconOnly, style]}
    >
      <Icon name={isOriginalShown ? 'brush-outline' : 'eye-outline'} size={18} color={color} />
      {hasLabel && (
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </OverlayPill>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 36, maxWidth: '75%', paddingHorizontal: spacing.md },
  iconOnly: { width: 36, justifyContent: 'center', paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});

export default OriginalToggle;
