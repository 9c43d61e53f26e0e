import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useNowMs } from '../../tools/hooks/useNowMs';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';

const TICK_INTERVAL_MS = 250;

const RecordingTimer = ({ startedAtMs }) => {
  const styles = useStyles();
  const { formatDuration } = useTranslation();
  const elapsedMs = Math.max(0, useNowMs(TICK_INTERVAL_MS) - startedAtMs);

  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <AppText role="timer" variant="strong" style={styles.digits}>
        {formatDuration(Math.floor(elapsedMs / 1000))}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, backgroundColor: colors.danger, borderRadius: radius.pill },
  digits: { fontVariant: ['tabular-nums'] },
}));

export default RecordingTimer;
