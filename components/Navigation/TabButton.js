import { StyleSheet, View } from 'react-native';

import { darkTheme, radius } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const MAX_BADGE_COUNT = 99;

const TabButton = ({ icon, labelKey, badgeCount, isSelected, onPress }) => {
  const { t } = useTranslation();
  const label = t(labelKey);
  const color = isSelected ? 'text' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('navigation.badge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={25} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isSelected && styles.bold}
      >
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" allowFontScaling={false} style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

// The badge is amber in both themes.
const styles = StyleSheet.create({
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 1 },
  bold: { fontWeight: '700' },
  badge: {
    position: 'absolute',
    top: 4,
    left: '50%',
    minWidth: 20,
    alignItems: 'center',
    marginLeft: 5,
    paddingHorizontal: 5,
    paddingVertical: 1,
    backgroundColor: darkTheme.colors.warning,
    borderRadius: radius.pill,
  },
  badgeText: { color: darkTheme.colors.background, fontWeight: '700' },
});

export default TabButton;
