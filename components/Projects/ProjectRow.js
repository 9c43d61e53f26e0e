import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import AppText from '../Common/AppText';
import CardSegment from '../Common/CardSegment';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';
import { useProjectStats } from './useProjectStats';

const ProjectRow = ({ project, isFirst, isLast, onPress }) => {
  const stats = useProjectStats(project);
  const subtitle = getProjectSubtitle(project);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={() => onPress(project)} style={styles.row}>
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
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
  },
  cover: { width: 84, height: 64, borderRadius: radius.sm },
  texts: { flex: 1, gap: 1 },
});

export default memo(ProjectRow);
