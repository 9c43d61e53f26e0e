import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { PHOTO_BACKDROP_COLOR, darkTheme, spacing } from '../../../constants/theme';
import { useCaptureSource } from '../../../tools/hooks/useCaptureSource';
import { ThemeContext } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import IconButton from '../../Common/IconButton';
import PhotoBadge from '../../Grid/PhotoBadge';
import CapturePager from './CapturePager';
import OriginalToggle from './OriginalToggle';
import PhotoPage from './PhotoPage';
import VideoPage from './VideoPage';

export const PHOTO_ASPECT_RATIO = 4 / 3;

const CaptureViewer = ({ sequence, isExpanded, isRecording, onToggleExpanded }) => {
  const { t } = useTranslation();
  const { capture } = sequence;
  const collapsedHeight = Math.round(useWindowDimensions().width / PHOTO_ASPECT_RATIO);
  const [zoomedId, setZoomedId] = useState(null);
  const [originalShownId, setOriginalShownId] = useState(null);
  const hasOriginal = Boolean(useCaptureSource(capture, 'originalPreview'));
  const isOriginalShown = hasOriginal && originalShownId === capture.annotation?.id;

  const renderPage = (pageCapture) => {
    const isCurrent = pageCapture.id === capture.id;
    return pageCapture.kind === 'video' ? (
      <VideoPage capture={pageCapture} isCurrent={isCurrent} isRecording={isRecording} />
    ) : (
      <PhotoPage
        capture={pageCapture}
        isCurrent={isCurrent}
        isOriginalShown={isCurrent && isOriginalShown}
        onTap={onToggleExpanded}
        onZoomChange={(isZoomed) => isCurrent && setZoomedId(isZoomed ? capture.id : null)}
      />
    );
  };

  // A page resets its zoom when it stops being the current one.
  if (zoomedId !== null && zoomedId !== capture.id) setZoomedId(null);

  return (
    <ThemeContext value={darkTheme}>
      <View
        testID="capture-viewer"
        style={[styles.viewer, isExpanded ? styles.expandedViewer : { height: collapsedHeight }]}
      >
        <CapturePager sequence={sequence} isEnabled={zoomedId === null} renderPage={renderPage} />
        {capture.isInternal && (
          <PhotoBadge icon="lock-closed" label={t('camera.teamOnly')} style={styles.badge} />
        )}
        {capture.annotation && (
          <OriginalToggle
            isOriginalShown={isOriginalShown}
            isAvailable={hasOriginal}
            hasLabel={isExpanded || isOriginalShown}
            onPress={() => setOriginalShownId(isOriginalShown ? null : capture.annotation.id)}
            style={styles.toggle}
          />
        )}
        {capture.kind === 'photo' && (
          <IconButton
            variant="overlay"
            icon={isExpanded ? 'contract' : 'expand'}
            size={18}
            label={isExpanded ? t('capture.viewer.collapse') : t('capture.viewer.expand')}
            hitSlop={6}
            onPress={onToggleExpanded}
            style={styles.expand}
          />
        )}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  viewer: { flexShrink: 1, backgroundColor: PHOTO_BACKDROP_COLOR },
  expandedViewer: { flex: 1 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
  toggle: { position: 'absolute', bottom: spacing.md, left: spacing.md },
  expand: { position: 'absolute', right: spacing.md, bottom: spacing.md, width: 36, height: 36 },
});

export default CaptureViewer;
