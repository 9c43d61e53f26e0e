import { Accuracy, getLastKnownPositionAsync, watchPositionAsync } from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 5000,
  // A phone that stands still must keep getting fixes, or its last one would go stale.
  distanceInterval: 0,
  // The dialog pauses the app, which would restart the watch and open the dialog again.
  mayShowUserSettingsDialog: false,
};
const LAST_KNOWN_MAX_AGE_MS = 60_000;

const convertPosition = ({ coords, mocked, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  isMocked: mocked ?? false,
  timestampMs: Math.round(timestamp),
});

export const location = {
  watchPosition: (listener) => {
    let isWatching = true;
    const emitPosition = (position) => {
      if (position && isWatching) listener(convertPosition(position));
    };
    // Both calls reject when location is denied or switched off. The caller then gets no fix.
    getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(emitPosition, () => null);
    const subscription = watchPositionAsync(WATCH_OPTIONS, emitPosition).catch(() => null);
    return () => {
      isWatching = false;
      subscription.then((activeSubscription) => activeSubscription?.remove());
    };
  },
};
