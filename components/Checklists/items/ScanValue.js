import { View } from 'react-native';

import { GUTTER, radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import CopyButton from '../../Common/CopyButton';
import { describeScanFormat } from './describeItem';

const MAX_LINE_COUNT = 6;

/** Shows a scanned value as plain text. A URL in it is never a link. */
const ScanValue = ({ value, format }) => {
  const styles = useStyles();
  const translator = useTranslation();

  return (
    <View style={styles.box}>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={MAX_LINE_COUNT}>
          {value}
        </AppText>
        <AppText variant="detail">{describeScanFormat(format, translator)}</AppText>
      </View>
      <CopyButton text={value} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
}));

export default ScanValue;
