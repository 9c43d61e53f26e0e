import AccountScreen from '../Account/AccountScreen';
import CameraScreen from '../Camera/CameraScreen';
import LibraryScreen from '../Library/LibraryScreen';
import ProjectsScreen from '../Projects/ProjectsScreen';
import TeamSetupScreen from '../Team/TeamSetupScreen';
import UploadsScreen from '../Uploads/UploadsScreen';

export const TAB_APPEARANCES = {
  Projects: { icon: 'home', labelKey: 'navigation.projects' },
  Library: { icon: 'images', labelKey: 'navigation.library' },
  Camera: { icon: 'camera', labelKey: 'navigation.camera', isAlwaysDark: true },
  Uploads: { icon: 'cloud-upload', labelKey: 'navigation.uploads', hasUnsentBadge: true },
  Account: { icon: 'person', labelKey: 'navigation.account' },
  TeamSetup: { icon: 'people', labelKey: 'team.title' },
};

/** Unsent files keep Uploads reachable for a viewer and for a user who is in no team. */
export const listTabs = ({ hasTeam, canCapture, hasUnsentUploads }) =>
  [
    !hasTeam && { name: 'TeamSetup', component: TeamSetupScreen },
    hasTeam && { name: 'Projects', component: ProjectsScreen },
    hasTeam && { name: 'Library', component: LibraryScreen },
    hasTeam && canCapture && { name: 'Camera', component: CameraScreen },
    (canCapture || hasUnsentUploads) && { name: 'Uploads', component: UploadsScreen },
    hasTeam && { name: 'Account', component: AccountScreen },
  ].filter(Boolean);
