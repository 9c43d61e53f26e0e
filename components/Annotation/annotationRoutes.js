import AnnotateScreen from './AnnotateScreen';

export const annotationRoutes = [
  {
    name: 'Annotate',
    component: AnnotateScreen,
    // The back swipe would compete with drawing.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
