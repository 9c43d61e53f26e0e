import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import AppMark from './AppMark';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

const SignInHeader = () => {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;

  return (
    <View style={[styles.header, !isCompact && styles.regularHeader]}>
      <AppMark size={isCompact ? 48 : 72} />
      <View style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
          {t('common.appName')}
        </AppText>
        <AppText color="body" style={!isCompact && styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  regularHeader: { gap: spacing.xl, paddingTop: 2 * spacing.xxl },
  texts: { gap: spacing.md },
  tagline: { fontSize: typography.heading.fontSize, lineHeight: 26 },
});

export default SignInHeader;
