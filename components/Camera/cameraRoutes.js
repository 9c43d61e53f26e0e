import ProjectCameraScreen from './ProjectCameraScreen';

export const cameraRoutes = [
  {
    name: 'ProjectCamera',
    component: ProjectCameraScreen,
    // The back swipe would compete with the sliders.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
];
