import TrashScreen from './TrashScreen';

export const trashRoutes = [{ name: 'Trash', component: TrashScreen }];
