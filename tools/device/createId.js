import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

let sequenceNumber = 0;

// Hermes has no global `crypto`. Given options, `v7` skips its own counter, so `seq` keeps ids of
// the same millisecond in creation order.
export const createId = () => {
  sequenceNumber += 1;
  return createUuidV7({ random: getRandomValues(new Uint8Array(16)), seq: sequenceNumber });
};
