import ProjectCameraScreen from './ProjectCameraScreen';

// The back swipe would compete with the sliders.
export const CAMERA_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export const cameraRoutes = [
  { name: 'ProjectCamera', component: ProjectCameraScreen, options: CAMERA_SCREEN_OPTIONS },
];
