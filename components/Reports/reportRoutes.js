import ReportBuilderScreen from './builder/ReportBuilderScreen';
import ReportScreen from './ReportScreen';

export const reportRoutes = [
  { name: 'ReportBuilder', component: ReportBuilderScreen },
  { name: 'Report', component: ReportScreen },
];
