import { accountRoutes } from '../Account/accountRoutes';
import { annotationRoutes } from '../Annotation/annotationRoutes';
import { attachmentRoutes } from '../Attachments/attachmentRoutes';
import LockedScreen from '../Auth/LockedScreen';
import ProfileSetupScreen from '../Auth/ProfileSetupScreen';
import SignInScreen from '../Auth/SignInScreen';
import VerifyCodeScreen from '../Auth/VerifyCodeScreen';
import { cameraRoutes } from '../Camera/cameraRoutes';
import { captureRoutes } from '../Capture/captureRoutes';
import { checklistRoutes } from '../Checklists/checklistRoutes';
import { exportRoutes } from '../Exports/exportRoutes';
import { projectRoutes } from '../Projects/projectRoutes';
import { reportRoutes } from '../Reports/reportRoutes';
import { sharingRoutes } from '../Sharing/sharingRoutes';
import { storageRoutes } from '../Storage/storageRoutes';
import { tagRoutes } from '../Tags/tagRoutes';
import { teamRoutes } from '../Team/teamRoutes';
import { trashRoutes } from '../Trash/trashRoutes';
import AppTabs from './AppTabs';

const ROUTES_BY_STATUS = {
  locked: [{ name: 'Locked', component: LockedScreen }],
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'VerifyCode', component: VerifyCodeScreen },
  ],
  signedIn: [
    { name: 'Tabs', component: AppTabs },
    ...accountRoutes,
    ...annotationRoutes,
    ...attachmentRoutes,
    ...cameraRoutes,
    ...captureRoutes,
    ...checklistRoutes,
    ...exportRoutes,
    ...projectRoutes,
    ...reportRoutes,
    ...sharingRoutes,
    ...storageRoutes,
    ...tagRoutes,
    ...teamRoutes,
    ...trashRoutes,
  ],
};

const NEW_USER_ROUTES = [{ name: 'ProfileSetup', component: ProfileSetupScreen }];

export const selectRoutes = ({ status, user, teamId }) => {
  const isNewUser = status === 'signedIn' && !user.displayName && !teamId;
  return isNewUser ? NEW_USER_ROUTES : ROUTES_BY_STATUS[status];
};
