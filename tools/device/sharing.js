import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

export const sharing = {
  shareFile: (uri, { mimeType } = {}) => shareAsync(uri, { mimeType }),
  shareText: (message) => Share.share({ message }),
  openUrl: (url) => Linking.openURL(url),
};

export const clipboard = {
  copyText: (text) => setStringAsync(text),
  readText: () => getStringAsync(),
};
