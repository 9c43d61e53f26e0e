import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import CopyButton from './CopyButton';

/** Shows a text, such as a URL without its scheme, with a button that copies all of it. */
const CopyField = ({ text, isMultiline = false }) => {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppText variant="subtitle" numberOfLines={isMultiline ? undefined : 1} style={styles.text}>
        {text.replace(/^https?:\/\//, '')}
      </AppText>
      <CopyButton text={text} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));

export default CopyField;
