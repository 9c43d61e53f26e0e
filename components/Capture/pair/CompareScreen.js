import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, PHOTO_BACKDROP_COLOR, spacing } from '../../../constants/theme';
import { findCapturePair } from '../../../tools/database/capturePairs';
import { fitSize } from '../../../tools/domain/geometry';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import Screen from '../../Common/Screen';
import { useLayoutSize } from '../../Common/useLayoutSize';
import { useToast } from '../../Common/useToast';
import CaptureFallback from '../CaptureFallback';
import { useCaptureUpdate } from '../useCaptureUpdate';
import BlurredBackdrop from '../viewer/BlurredBackdrop';
import ComparisonSlider from './ComparisonSlider';

const PhotoSummary = ({ stage, capture }) => {
  const { t, formatSiteDateTime } = useTranslation();
  const textStyle = stage === 'after' && styles.rightAligned;

  return (
    <View style={styles.summary}>
      <AppText variant="overline" style={textStyle}>
        {t(`grid.stages.${stage}`)}
      </AppText>
      <AppText variant="label" color="text" style={textStyle}>
        {formatSiteDateTime(capture.takenAt)}
      </AppText>
      <AppText variant="detail" numberOfLines={2} style={textStyle}>
        {capture.caption}
      </AppText>
    </View>
  );
};

const Comparison = ({ pair }) => {
  const navigation = useNavigation();
  const canEdit = usePermission('edit');
  const showToast = useToast();
  const { t } = useTranslation();
  const [stageSize, handleLayout] = useLayoutSize();
  const { before, after } = pair;
  const updateAfterPhoto = useCaptureUpdate(after.id);

  const unpairPhotos = async () => {
    navigation.goBack();
    if (!(await updateAfterPhoto({ beforeCaptureId: null }))) return;
    showToast({
      message: t('capture.pair.unpaired'),
      onUndo: () => updateAfterPhoto({ beforeCaptureId: before.id }),
    });
  };

  return (
    <Screen title={t('capture.pair.title')} subtitle={before.area} isFullWidth>
      <View style={styles.stage}>
        <BlurredBackdrop capture={before} />
        <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.centered]}>
          <ComparisonSlider
            pair={pair}
            size={before.width ? fitSize(before, stageSize) : stageSize}
          />
        </View>
      </View>
      <View style={styles.summaries}>
        <PhotoSummary stage="before" capture={before} />
        <PhotoSummary stage="after" capture={after} />
      </View>
      {canEdit && <Button variant="text" label={t('capture.pair.unpair')} onPress={unpairPhotos} />}
    </Screen>
  );
};

const CompareScreen = ({ route }) => {
  const query = useDatabaseQuery(findCapturePair, { captureId: route.params.captureId });

  return query.data ? <Comparison pair={query.data} /> : <CaptureFallback query={query} />;
};

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: PHOTO_BACKDROP_COLOR },
  centered: { alignItems: 'center', justifyContent: 'center' },
  summaries: { flexDirection: 'row', gap: spacing.lg, padding: GUTTER, paddingBottom: spacing.sm },
  summary: { flex: 1, gap: 2 },
  rightAligned: { textAlign: 'right' },
});

export default CompareScreen;
