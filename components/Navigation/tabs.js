import AccountScreen from '../Account/AccountScreen';
import { cameraTabs } from '../Camera/cameraTabs';
import { libraryTabs } from '../Library/libraryTabs';
import { projectTabs } from '../Projects/projectTabs';
import TeamSetupScreen from '../Team/TeamSetupScreen';
import { uploadTabs } from '../Uploads/uploadTabs';

export const TAB_APPEARANCES = {
  Projects: { icon: 'home', labelKey: 'navigation.projects' },
  Library: { icon: 'images', labelKey: 'navigation.library' },
  Camera: { icon: 'camera', labelKey: 'navigation.camera', isAlwaysDark: true },
  Uploads: { icon: 'cloud-upload', labelKey: 'navigation.uploads', hasUnsentBadge: true },
  Account: { icon: 'person', labelKey: 'navigation.account' },
  TeamSetup: { icon: 'people', labelKey: 'team.title' },
};

/** Unsent files keep Uploads reachable for a viewer and for a user who is in no team. */
export const listTabs = ({ hasTeam, canCapture, hasUnsentUploads }) => {
  const visibleUploadTabs = canCapture || hasUnsentUploads ? uploadTabs : [];
  if (!hasTeam) return [{ name: 'TeamSetup', component: TeamSetupScreen }, ...visibleUploadTabs];
  return [
    ...projectTabs,
    ...libraryTabs,
    ...(canCapture ? cameraTabs : []),
    ...visibleUploadTabs,
    { name: 'Account', component: AccountScreen },
  ];
};
