import { View } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

const CAPTURE_KINDS = ['photo', 'video'];

const ModeSwitch = ({ value, isLocked, onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('camera.mode')} style={styles.row}>
      {CAPTURE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          disabled={isLocked}
          onPress={() => onChange(kind)}
          style={styles.target}
        >
          <View style={[styles.pill, kind === value && styles.selected]}>
            <AppText
              variant="label"
              color={kind === value ? 'background' : 'text'}
              style={styles.label}
            >
              {t(`camera.modes.${kind}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: spacing.xs },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - 1,
    backgroundColor: colors.overlay,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.onOverlay },
  label: { textTransform: 'uppercase' },
}));

export default ModeSwitch;
