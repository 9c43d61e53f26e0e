import DeleteAccountScreen from './DeleteAccountScreen';
import SettingsScreen from './SettingsScreen';

export const accountRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
