import { StyleSheet, View } from 'react-native';

import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { useNowMs } from '../../tools/hooks/useNowMs';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';

const RELATIVE_TIME_INTERVAL_MS = 60_000;

/** A project's address and name, above a line such as "48 photos · 5 min ago". */
const ProjectSummary = ({ project, titleVariant = 'strong', style }) => {
  const { t, formatRelativeTime } = useTranslation();
  useNowMs(RELATIVE_TIME_INTERVAL_MS);
  const { captureCount, lastCaptureAt } = project;
  const subtitle = getProjectSubtitle(project);
  const stats = [
    t('common.photoCount', { count: captureCount }),
    lastCaptureAt && formatRelativeTime(lastCaptureAt),
  ];

  return (
    <View style={[styles.texts, style]}>
      <AppText variant={titleVariant} numberOfLines={2}>
        {getProjectTitle(project)}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="subtitle" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      <AppText variant="detail">
        {captureCount > 0 ? stats.filter(Boolean).join(' · ') : t('projects.noPhotos')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  texts: { gap: 1 },
});

export default ProjectSummary;
