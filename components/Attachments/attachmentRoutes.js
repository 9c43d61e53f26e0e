import ProjectFilesScreen from './ProjectFilesScreen';

export const attachmentRoutes = [{ name: 'ProjectFiles', component: ProjectFilesScreen }];
