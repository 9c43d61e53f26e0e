import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_BREAK_SPACE } from '../../constants/text';
import { GUTTER, darkTheme, spacing } from '../../constants/theme';
import { getProjectSubtitle, getProjectTitle } from '../../tools/domain/projectDisplay';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import DarkTheme from '../Common/DarkTheme';
import IconButton from '../Common/IconButton';
import { useIsTablet } from '../Common/useIsTablet';
import CaptureImage from '../Grid/CaptureImage';

export const useHeroHeight = () => (useIsTablet() ? 280 : 176);

const { background } = darkTheme.colors;
const SHADE_COLORS = [`${background}8C`, `${background}66`, `${background}B3`, `${background}F2`];

/** The project's header over its cover photo. */
const ProjectHero = ({ project, actions }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const minHeight = useHeroHeight() + insets.top;
  const details = [
    getProjectSubtitle(project),
    project.claimNumber && t('projects.claimLabel', { number: project.claimNumber }),
    t('common.photoCount', { count: project.captureCount }).replace(' ', NO_BREAK_SPACE),
  ];

  return (
    <DarkTheme>
      <View testID="project-hero" style={[styles.hero, { minHeight, paddingTop: insets.top }]}>
        <CaptureImage capture={project.cover} variant="preview" style={StyleSheet.absoluteFill} />
        <LinearGradient colors={SHADE_COLORS} style={StyleSheet.absoluteFill} />
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
          {actions}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {getProjectTitle(project)}
          </AppText>
          <AppText variant="subtitle" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
    </DarkTheme>
  );
};

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between', gap: spacing.md, paddingHorizontal: GUTTER },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  backButton: { marginRight: 'auto' },
  titles: { paddingBottom: spacing.md },
});

export default ProjectHero;
