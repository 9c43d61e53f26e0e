import { convertToRadians } from '../../tools/domain/distance';
import { appendToKey, subscribeToKey } from './deviceState';

const POSITION_INTERVAL_MS = 5000;

/** In g. An upright phone reads y = -1; a pitch of 90 degrees lies flat. */
const computeGravity = ({ rollDegrees, pitchDegrees }) => {
  const roll = convertToRadians(rollDegrees);
  const pitch = convertToRadians(pitchDegrees);
  return {
    x: Math.sin(roll) * Math.cos(pitch),
    y: -Math.cos(roll) * Math.cos(pitch),
    z: -Math.sin(pitch),
  };
};

export const createFakeSensors = (deviceState) => ({
  watchGravity: (listener) => {
    const emitGravity = (tilt) => listener(computeGravity(tilt));
    emitGravity(deviceState.getState().tilt);
    return subscribeToKey(deviceState, 'tilt', emitGravity);
  },
});

export const createFakeLocation = (deviceState, clock) => ({
  watchPosition: (listener) => {
    let cancelTimer = null;
    const emitPosition = () => {
      cancelTimer?.();
      cancelTimer = clock.scheduleCallback(emitPosition, POSITION_INTERVAL_MS);
      const { position, permissions } = deviceState.getState();
      if (position && permissions.location === 'granted') {
        listener({ accuracyM: 8, isMocked: false, timestampMs: clock.getNowMs(), ...position });
      }
    };
    emitPosition();
    const unsubscribe = subscribeToKey(deviceState, 'position', emitPosition);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  },
});

export const createFakePermissions = (deviceState) => ({
  getStatus: async (name) => deviceState.getState().permissions[name],
  requestPermission: async (name) => {
    const { permissions, permissionAnswer } = deviceState.getState();
    if (permissions[name] !== 'undetermined') return permissions[name];
    deviceState.setState({ permissions: { ...permissions, [name]: permissionAnswer } });
    return permissionAnswer;
  },
  openSystemSettings: async () => appendToKey(deviceState, 'sharedItems', { type: 'settings' }),
});
