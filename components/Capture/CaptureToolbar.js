import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import Toolbar from '../Common/Toolbar';
import { useBulkActions } from '../Selection/useBulkActions';
import VoiceRecordingBar from '../Voice/VoiceRecordingBar';
import { useCanDelete } from './useCanDelete';

const CaptureToolbar = ({ capture, recorder, onOpenSheet, onDeleted }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const canEdit = usePermission('edit');
  const canDelete = useCanDelete(capture);
  const { moveToTrash } = useBulkActions([capture], onDeleted);

  const actions = [
    canEdit &&
      capture.kind === 'photo' && {
        icon: 'brush-outline',
        label: t('capture.actions.annotate'),
        onPress: () => navigation.navigate('Annotate', { captureId: capture.id }),
      },
    canEdit && {
      icon: recorder.isRecording ? 'stop-circle' : 'mic-outline',
      label: t('capture.actions.caption'),
      'aria-label': recorder.isRecording ? t('camera.voice.save') : t('camera.voice.record'),
      ...recorder.buttonProps,
    },
    {
      icon: capture.comments.length > 0 ? 'chatbubble-ellipses' : 'chatbubble-outline',
      label: canEdit ? t('capture.actions.comment') : t('capture.comments.title'),
      onPress: () => onOpenSheet('comments'),
    },
    { icon: 'share-outline', label: t('common.share'), onPress: () => onOpenSheet('share') },
    canDelete && {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDisabled: recorder.isRecording,
      onPress: moveToTrash,
    },
  ];

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        {recorder.isRecording && (
          <View style={styles.recording}>
            <VoiceRecordingBar recorder={recorder} />
            {!recorder.isHeld && (
              <Button
                isCompact
                label={t('capture.caption.saveRecording')}
                onPress={recorder.buttonProps.onPress}
              />
            )}
          </View>
        )}
        <Toolbar actions={actions} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  column: { width: '100%', maxWidth: 500, alignSelf: 'center' },
  recording: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
}));

export default CaptureToolbar;
