import ProjectFormScreen from './ProjectFormScreen';
import ProjectScreen from './ProjectScreen';

export const projectRoutes = [
  { name: 'Project', component: ProjectScreen },
  { name: 'ProjectForm', component: ProjectFormScreen },
];
