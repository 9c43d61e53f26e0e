import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GUTTER, radius, spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Card from '../../Common/Card';
import ListRow from '../../Common/ListRow';
import SectionLabel from '../../Common/SectionLabel';
import Skeleton from '../../Common/Skeleton';
import Touchable from '../../Common/Touchable';
import CaptureImage from '../../Grid/CaptureImage';
import CapturePickerSheet from '../../Grid/CapturePickerSheet';
import PhotoBadge from '../../Grid/PhotoBadge';
import CaptionSheet from './CaptionSheet';
import PhotoOrderSheet from './PhotoOrderSheet';

const THUMBNAIL_SIZE = 76;
const THUMBNAIL_GAP = spacing.sm - 2;
const SKELETON_THUMBNAIL_COUNT = 3;

const SelectionSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={THUMBNAIL_SIZE} />
      <View style={styles.skeletonStrip}>
        {Array.from({ length: SKELETON_THUMBNAIL_COUNT }, (_, index) => (
          <Skeleton key={index} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        ))}
      </View>
    </View>
  );
};

const PhotoSelection = ({ draft, loadState, onChange }) => {
  const { t } = useTranslation();
  const [isOrderVisible, setIsOrderVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [captionedPhoto, setCaptionedPhoto] = useState(null);
  const { photos, selectableCaptures } = draft;
  const photoIds = photos.map(({ id }) => id);
  const canChoose = selectableCaptures.length > 0;

  const renderThumbnail = ({ item, index }) => (
    <Touchable
      aria-label={t('reports.photos.captionOf', { number: index + 1 })}
      onPress={() => setCaptionedPhoto(item)}
    >
      <CaptureImage capture={item} style={styles.thumbnail}>
        <PhotoBadge label={String(index + 1)} style={styles.number} />
      </CaptureImage>
    </Touchable>
  );

  if (loadState.isLoading) return <SelectionSkeleton />;
  if (loadState.error && !canChoose) return null;
  return (
    <>
      {photos.length > 0 ? (
        <>
          <SectionLabel
            label={t('common.photoCount', { count: photos.length })}
            actionLabel={t('reports.photos.chooseAndOrder')}
            onAction={() => setIsOrderVisible(true)}
          />
          <FlatList
            horizontal
            data={photos}
            renderItem={renderThumbnail}
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.stripContent}
          />
        </>
      ) : (
        <Card>
          <ListRow
            icon="images-outline"
            iconColor="accent"
            title={t(canChoose ? 'reports.photos.choose' : 'reports.photos.none')}
            subtitle={t('reports.photos.noneHint')}
            onPress={canChoose ? () => setIsPickerVisible(true) : undefined}
          />
        </Card>
      )}
      <PhotoOrderSheet
        isVisible={isOrderVisible}
        draft={draft}
        onChange={onChange}
        onChoosePhotos={() => setIsPickerVisible(true)}
        onEditCaption={setCaptionedPhoto}
        onClose={() => setIsOrderVisible(false)}
      />
      <CapturePickerSheet
        isVisible={isPickerVisible}
        title={t('reports.photos.choose')}
        captures={selectableCaptures}
        selectedIds={photoIds}
        onChange={(captureIds) => onChange({ captureIds })}
        onClose={() => setIsPickerVisible(false)}
      />
      {captionedPhoto && (
        <CaptionSheet
          photo={captionedPhoto}
          number={photoIds.indexOf(captionedPhoto.id) + 1}
          onClose={() => setCaptionedPhoto(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.xs },
  skeletonStrip: { flexDirection: 'row', gap: THUMBNAIL_GAP },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  stripContent: { gap: THUMBNAIL_GAP, paddingHorizontal: GUTTER },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.sm },
  number: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});

export default PhotoSelection;
