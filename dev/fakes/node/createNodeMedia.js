import { access } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const PLAYBACK_DURATION_S = 3;

/** Image, audio and picker fakes. Their files hold a description, not decodable media. */
export const createNodeMedia = ({ deviceState, clock, writeCacheFile }) => {
  const createThumbnail = async (uri, shortEdgePx) => {
    await access(fileURLToPath(uri));
    return writeCacheFile('Images', 'jpg', `thumbnail ${shortEdgePx} px of ${uri}`);
  };

  return {
    images: {
      createThumbnail,
      createVideoThumbnail: createThumbnail,
      captureView: (_ref, options) =>
        writeCacheFile('Images', 'jpg', `view ${JSON.stringify(options)}`),
      clearCache: async () => {},
    },
    audio: {
      startRecording: async ({ onLevel } = {}) => {
        const startedAtMs = clock.getNowMs();
        onLevel?.(0.5);
        return {
          stopRecording: async () => ({
            uri: await writeCacheFile('Audio', 'm4a', 'recorded audio'),
            durationS: (clock.getNowMs() - startedAtMs) / 1000,
          }),
        };
      },
      createPlayer: (_source, onStatus) => {
        const emitStatus = (isPlaying) =>
          onStatus({ isPlaying, positionS: 0, durationS: PLAYBACK_DURATION_S, hasError: false });
        return { play: () => emitStatus(true), pause: () => emitStatus(false), release: () => {} };
      },
    },
    pickers: {
      pickDocument: async () => deviceState.getState().pickedFiles[0] ?? null,
      pickMedia: async () => deviceState.getState().pickedFiles,
    },
  };
};
