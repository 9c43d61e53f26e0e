import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useServices } from '../../tools/hooks/useRuntime';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Button from './Button';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Shows a text, such as a URL without its scheme, with a button that copies all of it. */
const CopyField = ({ text, isMultiline = false }) => {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction: copyText } = useAsyncAction(async () => {
    await clipboard.copyText(text);
    showToast({ tone: 'success', message: t('common.copied') });
  });

  return (
    <View style={styles.field}>
      <AppText variant="subtitle" numberOfLines={isMultiline ? undefined : 1} style={styles.text}>
        {text.replace(/^https?:\/\//, '')}
      </AppText>
      <Button variant="text" label={t('common.copy')} onPress={copyText} />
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
