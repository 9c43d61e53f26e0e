import { useWindowDimensions, View } from 'react-native';

import { NO_BREAK_SPACE } from '../../constants/text';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import OverlayPill from '../Common/OverlayPill';
import Touchable from '../Common/Touchable';
import { useErrorAnnouncement } from '../Common/useErrorAnnouncement';
import { CONTROL_COLUMN_STYLE } from './controlColumnStyle';
import { useCameraNotices } from './useCameraNotices';

// Below this height the tool rail reaches up to the notices.
const SHORT_WINDOW_HEIGHT = 720;

const Notice = ({ tone = 'warning', icon, message, actionLabel, onAction, onDismiss }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const Body = actionLabel ? Touchable : View;

  useErrorAnnouncement(tone === 'danger' && message);

  return (
    <OverlayPill
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, tone === 'danger' && styles.danger]}
    >
      <Body
        style={[styles.body, onDismiss && styles.dismissibleBody]}
        {...(actionLabel && { onPress: () => onAction() })}
      >
        <Icon name={icon} size={20} color={tone} />
        <AppText variant="subtitle" color="text" style={styles.message}>
          {message}
          {Boolean(actionLabel) && (
            <AppText variant="label" color="accent">
              {` ${actionLabel.replaceAll(' ', NO_BREAK_SPACE)}`}
            </AppText>
          )}
        </AppText>
      </Body>
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          color="body"
          label={t('camera.notices.dismiss')}
          onPress={onDismiss}
        />
      )}
    </OverlayPill>
  );
};

const CameraNotices = ({ camera, onOpenPicker }) => {
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const notices = useCameraNotices(camera, onOpenPicker).slice(0, isShortWindow ? 1 : 2);

  return (
    <View style={[styles.list, isShortWindow && styles.besideRail]}>
      {notices.map((notice) => (
        <Notice key={notice.id} {...notice} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  list: { position: 'absolute', top: spacing.sm, left: 0, right: 0, gap: spacing.sm },
  besideRail: { right: TOUCH_TARGET + spacing.sm },
  notice: {
    ...CONTROL_COLUMN_STYLE,
    gap: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.warningTint,
    borderColor: colors.warningBorder,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  dismissibleBody: { paddingRight: 0 },
  message: { flex: 1 },
}));

export default CameraNotices;
