import ChecklistCameraScreen from './camera/ChecklistCameraScreen';
import ChecklistScannerScreen from './camera/ChecklistScannerScreen';
import ChecklistScreen from './ChecklistScreen';
import TemplateEditorScreen from './templates/TemplateEditorScreen';
import TemplatesScreen from './templates/TemplatesScreen';
import { CAMERA_SCREEN_OPTIONS } from '../Camera/cameraRoutes';

export const checklistRoutes = [
  { name: 'Checklist', component: ChecklistScreen },
  { name: 'ChecklistCamera', component: ChecklistCameraScreen, options: CAMERA_SCREEN_OPTIONS },
  { name: 'ChecklistScanner', component: ChecklistScannerScreen, options: CAMERA_SCREEN_OPTIONS },
  { name: 'Templates', component: TemplatesScreen },
  { name: 'TemplateEditor', component: TemplateEditorScreen },
];
