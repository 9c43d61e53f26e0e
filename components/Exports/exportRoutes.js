import ExportsScreen from './ExportsScreen';

export const exportRoutes = [{ name: 'Exports', component: ExportsScreen }];
