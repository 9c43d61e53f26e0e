import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Skeleton from '../Common/Skeleton';

const CARD_HEIGHTS = [180, 72, 52, 128];

const LinkSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} width="100%" height={height} borderRadius={radius.md} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

export default LinkSkeleton;
