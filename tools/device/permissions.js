import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

const PERMISSION_METHODS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

export const permissions = {
  getStatus: async (name) => (await PERMISSION_METHODS[name].get()).status,
  requestPermission: async (name) => (await PERMISSION_METHODS[name].request()).status,
  openSystemSettings: () => Linking.openSettings(),
};
