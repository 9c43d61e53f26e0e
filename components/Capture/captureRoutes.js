import CaptureScreen from './CaptureScreen';
import CompareScreen from './pair/CompareScreen';

// A back swipe from anywhere but the edge would compete with the pager and the slider.
const options = { fullScreenGestureEnabled: false };

export const captureRoutes = [
  { name: 'Capture', component: CaptureScreen, options },
  { name: 'Compare', component: CompareScreen, options },
];
