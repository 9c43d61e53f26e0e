import UploadsScreen from './UploadsScreen';

export const uploadTabs = [{ name: 'Uploads', component: UploadsScreen }];
