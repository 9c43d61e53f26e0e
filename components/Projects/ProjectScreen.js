import { BottomTabBarHeightContext, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { contentColumn } from '../../constants/theme';
import { followProject } from '../../tools/actions/editProjects';
import { useSession } from '../../tools/hooks/useSession';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActivityTab from '../Activity/ActivityTab';
import ChecklistsTab from '../Checklists/ChecklistsTab';
import ImportSheet from '../Importing/ImportSheet';
import { useImport } from '../Importing/useImport';
import ReportsTab from '../Reports/ReportsTab';
import { useCaptureSelection } from '../Selection/useCaptureSelection';
import LinksTab from '../Sharing/LinksTab';
import PhotosTab from './PhotosTab';
import ProjectHeader from './ProjectHeader';
import ProjectLoader from './ProjectLoader';
import ProjectScreenSkeleton from './ProjectScreenSkeleton';
import ProjectTabBar from './ProjectTabBar';
import { useCollapsingHero } from './useCollapsingHero';

const Tabs = createBottomTabNavigator();

const OTHER_TABS = [
  { name: 'Checklists', TabComponent: ChecklistsTab },
  { name: 'Activity', TabComponent: ActivityTab },
  { name: 'Links', TabComponent: LinksTab },
  { name: 'Reports', TabComponent: ReportsTab },
];

// This tab bar is at the top, so useBottomInset must not assume that it covers the home bar.
const renderTabLayout = ({ children }) => (
  <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
);

const ProjectScreen = ({ route }) => {
  const { projectId } = route.params;
  const styles = useStyles();
  const session = useSession();
  const { t } = useTranslation();
  const [activeTabName, setActiveTabName] = useState('Photos');
  const { isCollapsed, handleScroll } = useCollapsingHero();
  const selection = useCaptureSelection();
  const { startImport, sheetProps: importSheetProps } = useImport(projectId);
  const isPhotosTab = activeTabName === 'Photos';

  useEffect(() => {
    followProject(session, { projectId });
  }, [projectId, session]);

  const handleTabFocus = (tabName) => {
    setActiveTabName(tabName);
    if (tabName !== 'Photos') selection.stopSelecting();
  };

  const renderProject = (project) => (
    <View style={styles.screen}>
      <ProjectHeader
        project={project}
        isExpanded={Boolean(project.cover) && isPhotosTab && !isCollapsed}
        onImport={startImport}
        onSelectPhotos={isPhotosTab && project.captureCount > 0 ? selection.startSelecting : null}
      />
      <Tabs.Navigator
        backBehavior="none"
        screenLayout={renderTabLayout}
        tabBar={(props) => <ProjectTabBar {...props} />}
        screenListeners={({ route: tab }) => ({ focus: () => handleTabFocus(tab.name) })}
        screenOptions={({ route: tab }) => ({
          title: t(`projects.tabs.${tab.name}`),
          headerShown: false,
          tabBarPosition: 'top',
        })}
      >
        <Tabs.Screen name="Photos">
          {() => (
            <PhotosTab
              project={project}
              selection={selection}
              onImport={startImport}
              onScroll={handleScroll}
            />
          )}
        </Tabs.Screen>
        {OTHER_TABS.map(({ name, TabComponent }) => (
          <Tabs.Screen key={name} name={name}>
            {() => (
              <View style={styles.column}>
                <TabComponent projectId={projectId} />
              </View>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <ImportSheet {...importSheetProps} />
    </View>
  );

  return (
    <ProjectLoader
      projectId={projectId}
      skeleton={<ProjectScreenSkeleton />}
      renderProject={renderProject}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, ...contentColumn },
}));

export default ProjectScreen;
