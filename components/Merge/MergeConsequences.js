import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import CaptureImage from '../Grid/CaptureImage';
import ProjectSummary from '../Projects/ProjectSummary';

const ProjectCard = ({ project, label, color }) => (
  <Card style={styles.project}>
    <CaptureImage capture={project.cover} icon="home-outline" style={styles.cover} />
    <View style={styles.text}>
      <AppText variant="overline" color={color}>
        {label}
      </AppText>
      <ProjectSummary project={project} />
    </View>
  </Card>
);

const Consequence = ({ icon, color = 'muted', message }) => (
  <View style={styles.consequence}>
    <Icon name={icon} color={color} size={20} />
    <AppText variant="subtitle" color="body" style={styles.text}>
      {message}
    </AppText>
  </View>
);

/** The warnings come first, so that a small phone shows them without scrolling. */
const MergeConsequences = ({ source, target }) => {
  const { t } = useTranslation();

  return (
    <>
      <Consequence icon="warning-outline" color="warning" message={t('merge.permanent')} />
      <Consequence icon="link-outline" message={t('merge.links')} />
      <View>
        <ProjectCard project={source} label={t('merge.source')} color="danger" />
        <View style={styles.arrow}>
          <Icon name="arrow-down" color="muted" size={20} />
        </View>
        <ProjectCard project={target} label={t('merge.target')} color="success" />
      </View>
      <AppText variant="detail">{t('merge.contents')}</AppText>
    </>
  );
};

const styles = StyleSheet.create({
  project: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cover: { width: 72, height: 72, borderRadius: radius.sm },
  arrow: { alignItems: 'center', paddingVertical: spacing.xs },
  consequence: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

export default MergeConsequences;
