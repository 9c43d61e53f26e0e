import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import IconButton from './IconButton';
import { useLayoutSize } from './useLayoutSize';

const ScreenHeader = ({ title, subtitle, isLargeTitle = false, actions, onBack }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [actionsSize, handleActionsLayout] = useLayoutSize();

  return (
    <View style={[styles.header, isLargeTitle && styles.largeHeader]}>
      {!isLargeTitle && (
        <View style={[styles.back, { width: actionsSize.width }]}>
          <IconButton
            icon="chevron-back"
            size={26}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        </View>
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isLargeTitle ? 'title' : 'heading'}
            isCentered={!isLargeTitle}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="detail" isCentered={!isLargeTitle} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View onLayout={handleActionsLayout} style={styles.actions}>
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  largeHeader: { paddingHorizontal: GUTTER },
  // As wide as the actions, which centers the title. It shrinks before a long title does.
  back: { minWidth: TOUCH_TARGET, flexShrink: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});

export default ScreenHeader;
