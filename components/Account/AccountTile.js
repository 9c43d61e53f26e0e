import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import { useIsTablet } from '../Common/useIsTablet';

const AccountTile = ({ route, icon, titleKey, useSubtitle, isCompact }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const subtitle = useSubtitle();

  return (
    <Card
      aria-label={t(titleKey)}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate(route)}
      style={[styles.tile, isTablet && styles.tabletTile, isCompact && styles.compactTile]}
    >
      <Icon name={icon} size={isCompact ? 24 : 38} style={styles.icon} />
      <AppText variant="strong" isCentered>
        {t(titleKey)}
      </AppText>
      <AppText variant="detail" isCentered style={styles.subtitle}>
        {subtitle}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl + spacing.xs,
  },
  tabletTile: { flexBasis: '30%', paddingVertical: 2 * spacing.xl },
  compactTile: { paddingVertical: spacing.sm },
  icon: { marginBottom: spacing.sm },
  subtitle: { minHeight: typography.detail.lineHeight },
});

export default AccountTile;
