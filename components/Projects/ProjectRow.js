import { memo } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';
import { useProjectStats } from './useProjectStats';

/** One row of the list. Consecutive rows draw one card, so the ends need to be told apart. */
const ProjectRow = ({ project, isFirst, isLast, onPress }) => {
  const styles = useStyles();
  const stats = useProjectStats(project);
  const subtitle = getProjectSubtitle(project);

  return (
    <Touchable
      onPress={() => onPress(project)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <CaptureImage capture={project.cover} icon="home-outline" style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {getProjectTitle(project)}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="subtitle" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <AppText variant="detail">{stats}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  lastRow: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  cover: { width: 84, height: 64, borderRadius: radius.sm },
  texts: { flex: 1, gap: 1 },
}));

export default memo(ProjectRow);
