import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, radius, spacing } from '../../../constants/theme';
import { listCapturesByIds } from '../../../tools/database/captures';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Skeleton from '../../Common/Skeleton';
import Touchable from '../../Common/Touchable';
import CaptureBadges from '../../Grid/CaptureBadges';
import CaptureImage from '../../Grid/CaptureImage';
import { useCaptureLabel } from '../../Grid/useCaptureLabel';

const PHOTO_SIZE = 96;

const ItemPhoto = ({ capture, onPress }) => (
  <Touchable aria-label={useCaptureLabel(capture)} onPress={onPress}>
    <CaptureImage capture={capture} style={styles.photo}>
      <CaptureBadges capture={capture} />
    </CaptureImage>
  </Touchable>
);

const ItemPhotos = ({ captureIds, onOpenCapture }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { data: captures, isLoading } = useDatabaseQuery(listCapturesByIds, { captureIds });
  const pendingCount = captures ? captureIds.length - captures.length : 0;

  const openCapture = (captureId) => {
    onOpenCapture();
    navigation.navigate('Capture', { captureId, captureIds });
  };

  return (
    <>
      {(isLoading || captures?.length > 0) && (
        <FlatList
          data={captures}
          renderItem={({ item }) => (
            <ItemPhoto capture={item} onPress={() => openCapture(item.id)} />
          )}
          ListEmptyComponent={
            <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} borderRadius={radius.sm} />
          }
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.photos}
        />
      )}
      {pendingCount > 0 && (
        <AppText variant="detail" style={styles.pending}>
          {t('checklists.item.pendingPhotos', { count: pendingCount })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { height: PHOTO_SIZE, marginBottom: spacing.sm },
  photos: { gap: spacing.sm, paddingHorizontal: GUTTER },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.sm },
  pending: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});

export default ItemPhotos;
