import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Card from '../Common/Card';
import CaptureImage from '../Grid/CaptureImage';
import ProjectSummary from './ProjectSummary';

export const TILE_COLUMN_COUNT = 3;
export const TILE_MARGIN = spacing.md / 2;

/** A project in the tablet's grid. */
const ProjectTile = ({ project, onPress }) => (
  <Card onPress={() => onPress(project)} style={styles.tile}>
    <CaptureImage capture={project.cover} icon="home-outline" style={styles.cover} />
    <ProjectSummary project={project} style={styles.summary} />
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, marginHorizontal: TILE_MARGIN, marginBottom: 2 * TILE_MARGIN },
  cover: { aspectRatio: 3 / 2 },
  summary: { padding: spacing.md },
});

export default memo(ProjectTile);
