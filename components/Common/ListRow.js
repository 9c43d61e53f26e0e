import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const ListRow = ({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  iconColor = 'muted',
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isStrong = false,
  isDanger = false,
  isDisabled = false,
  isLoading = false,
  needsNetwork = false,
  style,
  children,
  ...containerProps
}) => {
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();
  const isMissingNetwork = needsNetwork && !isOnline;
  const isUnavailable = isDisabled || isMissingNetwork;
  const detail = isMissingNetwork ? t('common.connectToUse') : subtitle;

  const getColor = (defaultColor) => {
    if (isUnavailable) return 'muted';
    return isDanger ? 'danger' : defaultColor;
  };

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={getColor(iconColor)} />}
      <View style={styles.texts}>
        <AppText variant={isStrong ? 'strong' : 'body'} color={getColor('text')} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" numberOfLines={subtitleLineCount}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {Boolean(value) && (
        <AppText variant="subtitle" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {isLoading ? <Spinner /> : trailing}
      {hasChevron && !isLoading && !isUnavailable && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
});

export default ListRow;
