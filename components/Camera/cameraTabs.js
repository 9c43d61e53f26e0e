import CameraScreen from './CameraScreen';

export const cameraTabs = [{ name: 'Camera', component: CameraScreen }];
