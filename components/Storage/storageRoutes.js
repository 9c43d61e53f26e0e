import StorageScreen from './StorageScreen';

export const storageRoutes = [{ name: 'Storage', component: StorageScreen }];
