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
      <View style={isCompact ? styles.compactBrand : styles.regularBrand}>
        <AppMark size={isCompact ? 48 : 72} />
        <AppText role="heading" variant={isCompact ? 'title' : 'display'} style={styles.name}>
          {t('common.appName')}
        </AppText>
      </View>
      <AppText color="body" style={!isCompact && styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  regularHeader: { paddingTop: 2 * spacing.xxl },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  regularBrand: { gap: spacing.xl },
  name: { flexShrink: 1 },
  tagline: { fontSize: typography.heading.fontSize, lineHeight: 26 },
});

export default SignInHeader;
