import { View } from 'react-native';

import { getVoiceCaptionFileRoute } from '../../../tools/api/voiceCaptions';
import { isUploadBlocked } from '../../../tools/domain/uploadSummary';
import { useMediaSource } from '../../../tools/hooks/useCaptureSource';
import { useConnectivity } from '../../../tools/hooks/useConnectivity';
import { useLocalUpload } from '../../../tools/hooks/useLocalUpload';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import IconButton from '../../Common/IconButton';
import { useCanDelete } from '../useCanDelete';
import CaptionRow from './CaptionRow';
import DeleteRecordingButton from './DeleteRecordingButton';
import FailureActions from './FailureActions';
import RetryUploadButton from './RetryUploadButton';
import { useAudioPlayback } from './useAudioPlayback';

/** Returns the key of the line that says why a recording has no text, or null once it has. */
const getExplanationKey = ({ transcribeState, failureReason }, upload) => {
  if (transcribeState === 'done') return null;
  if (transcribeState === 'failed') return `failures.${failureReason ?? 'server_error'}`;
  if (transcribeState === 'queued' || upload?.status === 'uploaded') return 'transcribing';
  return `waiting.${upload?.status ?? 'otherPhone'}`;
};

/** isSuperseded means that a typed caption stands above it, so its transcript is secondary. */
const VoiceCaptionRow = ({
  captureId,
  voiceCaption,
  isSuperseded,
  isRecording,
  onEdit,
  onType,
}) => {
  const styles = useStyles();
  const { t, formatDuration } = useTranslation();
  const { id, text, durationS, transcribeState, uploadState } = voiceCaption;
  const canDelete = useCanDelete(voiceCaption);
  const { isOnline } = useConnectivity();
  const upload = useLocalUpload(id);
  const isOnServer = uploadState === 'uploaded';
  const source = useMediaSource({
    path: upload?.path,
    route: isOnServer && isOnline && getVoiceCaptionFileRoute(id),
  });
  const { isPlaying, positionS, hasError, canToggle, togglePlayback } = useAudioPlayback(source, {
    isRecording,
  });

  const hasFailed = transcribeState === 'failed';
  const isBlocked = upload !== null && isUploadBlocked(upload);
  const times = [positionS, durationS].filter(Boolean).map(formatDuration).join(' / ');
  const label = [t('uploads.kinds.voiceCaption'), times].filter(Boolean).join(' · ');
  const [title, detail] = text && !isSuperseded ? [text, label] : [label, text];
  const explanationKey = getExplanationKey(voiceCaption, upload);

  return (
    <View>
      <CaptionRow
        text={title}
        onEdit={hasFailed ? undefined : onEdit}
        leading={
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            color="accent"
            size={20}
            label={isPlaying ? t('capture.caption.pause') : t('capture.caption.play')}
            isDisabled={!canToggle}
            onPress={togglePlayback}
            style={styles.play}
          />
        }
        trailing={
          hasFailed &&
          canDelete && <DeleteRecordingButton captureId={captureId} voiceCaptionId={id} />
        }
      >
        {Boolean(detail) && (
          <AppText variant={isSuperseded ? 'subtitle' : 'detail'}>{detail}</AppText>
        )}
        {explanationKey && (
          <AppText
            variant="detail"
            color={hasFailed || isBlocked ? 'warning' : 'muted'}
            aria-live="polite"
          >
            {t(`capture.caption.${explanationKey}`)}
          </AppText>
        )}
        {isOnServer && !source && <AppText variant="detail">{t('capture.connectToPlay')}</AppText>}
        {hasError && (
          <AppText role="alert" variant="detail" color="danger">
            {t('capture.caption.playFailed')}
          </AppText>
        )}
      </CaptionRow>
      {isBlocked && <RetryUploadButton upload={upload} />}
      {hasFailed && (
        <FailureActions captureId={captureId} voiceCaption={voiceCaption} onType={onType} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  play: {
    marginLeft: -2,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderWidth: 1,
  },
}));

export default VoiceCaptionRow;
