import ProjectsScreen from './ProjectsScreen';

export const projectTabs = [{ name: 'Projects', component: ProjectsScreen }];
