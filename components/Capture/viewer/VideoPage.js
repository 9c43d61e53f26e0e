import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useCaptureSource } from '../../../tools/hooks/useCaptureSource';
import { useConnectivity } from '../../../tools/hooks/useConnectivity';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import IconButton from '../../Common/IconButton';
import PhotoBadge from '../../Grid/PhotoBadge';
import BlurredBackdrop from './BlurredBackdrop';
import FittedPicture from './FittedPicture';

const VideoPlayer = ({ source, onError }) => {
  const player = useVideoPlayer(source);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    player.play();
  }, [player]);

  // Android's default SurfaceView ignores the pager's transform and clipping.
  return (
    <VideoView testID="video-view" player={player} surfaceType="textureView" style={styles.video} />
  );
};

/** Shows the poster until the user starts the video, so that swiping downloads no video. */
const VideoPage = ({ capture, isCurrent, isRecording }) => {
  const { t, formatDuration } = useTranslation();
  const { isOnline } = useConnectivity();
  const isFocused = useIsFocused();
  const source = useCaptureSource(capture, 'playback');
  // A refreshed token changes `source`, which must not restart a video that is playing.
  const [playingSource, setPlayingSource] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (playingSource && (!isCurrent || !isFocused || isRecording)) setPlayingSource(null);

  const startPlayback = () => {
    setHasFailed(false);
    setPlayingSource(source);
  };

  const handleError = () => {
    setHasFailed(true);
    setPlayingSource(null);
  };

  const getNotice = () => {
    if (!source) return isOnline ? t('capture.viewer.videoPreparing') : t('capture.connectToPlay');
    if (hasFailed) return t('capture.viewer.videoFailed');
    return capture.durationS && formatDuration(capture.durationS);
  };
  const notice = getNotice();
  const canPlay = Boolean(source) && !isRecording;

  if (playingSource) return <VideoPlayer source={playingSource} onError={handleError} />;
  return (
    <View style={styles.poster}>
      <BlurredBackdrop capture={capture} />
      <FittedPicture capture={capture} />
      <IconButton
        variant="overlay"
        icon="play"
        size={32}
        color={canPlay ? 'onOverlay' : 'muted'}
        label={t('capture.viewer.playVideo')}
        isDisabled={!canPlay}
        onPress={startPlayback}
        style={styles.play}
      />
      {Boolean(notice) && <PhotoBadge label={notice} />}
    </View>
  );
};

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  // At a disabled control's opacity, the button is not visible over the poster.
  play: { width: 72, height: 72, paddingLeft: spacing.xs, opacity: 1 },
});

export default VideoPage;
