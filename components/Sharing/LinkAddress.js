import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';

const LinkAddress = ({ url, onCopy }) => {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Card aria-label={t('sharing.copy')} onPress={onCopy} style={styles.card}>
      <AppText variant="subtitle" color="body" numberOfLines={1} style={styles.url}>
        {url.replace(/^https:\/\//, '')}
      </AppText>
      <AppText variant="strong" color="accent">
        {t('common.copy')}
      </AppText>
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.input,
  },
  url: { flex: 1 },
}));

export default LinkAddress;
