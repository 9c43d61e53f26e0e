import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import CardSegment from '../Common/CardSegment';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import CaptureImage from '../Grid/CaptureImage';
import ProjectSummary from './ProjectSummary';

const ProjectRow = ({ project, isFirst, isLast, onPress }) => (
  <CardSegment isFirst={isFirst} isLast={isLast}>
    <Touchable onPress={() => onPress(project)} style={styles.row}>
      <CaptureImage capture={project.cover} icon="home-outline" style={styles.cover} />
      <ProjectSummary project={project} style={styles.summary} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  </CardSegment>
);

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
  },
  cover: { width: 84, height: 64, borderRadius: radius.sm },
  summary: { flex: 1 },
});

export default memo(ProjectRow);
