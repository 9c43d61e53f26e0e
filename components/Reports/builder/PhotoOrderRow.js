import { View } from 'react-native';

import { GUTTER, radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Touchable from '../../Common/Touchable';
import CaptureImage from '../../Grid/CaptureImage';
import PhotoBadge from '../../Grid/PhotoBadge';

const PrintedCaption = ({ caption }) => {
  const { t } = useTranslation();

  return (
    <AppText variant="subtitle" color={caption ? 'text' : 'accent'} numberOfLines={2}>
      {caption || t('reports.photos.addCaption')}
    </AppText>
  );
};

/** One photo, or a before and after pair. */
const PhotoOrderRow = ({
  group,
  firstNumber,
  itemTitles,
  handle,
  isDragged,
  onStartDrag,
  onEditCaption,
}) => {
  const styles = useStyles();
  const { t, formatSiteDateTime } = useTranslation();

  const describePhoto = ({ area, stage, takenAt }) =>
    [area, stage && t(`grid.stages.${stage}`)].filter(Boolean).join(' · ') ||
    formatSiteDateTime(takenAt);

  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <View style={styles.photos}>
        {group.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('reports.photos.captionOf', { number: firstNumber + index })}
            accessibilityHint={photo.caption}
            onPress={() => onEditCaption(photo)}
            onLongPress={onStartDrag}
            style={styles.photo}
          >
            <CaptureImage capture={photo} style={styles.thumbnail}>
              <PhotoBadge label={String(firstNumber + index)} style={styles.number} />
            </CaptureImage>
            <View style={styles.texts}>
              <PrintedCaption caption={photo.caption || itemTitles[photo.checklistItemId]} />
              <AppText variant="detail" numberOfLines={1}>
                {describePhoto(photo)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {handle}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  dragged: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  photos: { flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  photo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 68, height: 68, borderRadius: radius.sm },
  number: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  texts: { flex: 1, gap: 2 },
}));

export default PhotoOrderRow;
