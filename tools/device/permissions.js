import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

const PERMISSION_METHODS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

const requestedNames = new Set();

export const permissions = {
  getStatus: async (name) => {
    const { status, canAskAgain } = await PERMISSION_METHODS[name].get();
    // Android reports an expired "Only this time" grant as denied, so each launch may ask once.
    const isExpired = status === 'denied' && canAskAgain && !requestedNames.has(name);
    return isExpired ? 'undetermined' : status;
  },
  requestPermission: async (name) => {
    requestedNames.add(name);
    return (await PERMISSION_METHODS[name].request()).status;
  },
  openSystemSettings: () => Linking.openSettings(),
};
