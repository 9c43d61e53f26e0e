import { useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '../../../tools/hooks/useIsScreenActive';
import { useServices } from '../../../tools/hooks/useRuntime';

const IDLE_STATUS = { isPlaying: false, positionS: 0, hasError: false };

/**
 * Plays source on demand. Nothing loads before the first tap, and leaving the screen stops it.
 * Nothing plays while isRecording, because the microphone would record it.
 */
export const useAudioPlayback = (source, { isRecording }) => {
  const { audio } = useServices();
  const isAllowed = useIsScreenActive() && !isRecording;
  const [status, setStatus] = useState(IDLE_STATUS);
  const playerRef = useRef(null);

  useEffect(() => {
    if (!isAllowed) return undefined;
    return () => {
      playerRef.current?.release();
      playerRef.current = null;
      setStatus(IDLE_STATUS);
    };
  }, [isAllowed]);

  const togglePlayback = () => {
    if (!playerRef.current || status.hasError) {
      playerRef.current?.release();
      playerRef.current = audio.createPlayer(source, setStatus);
    }
    if (status.isPlaying) playerRef.current.pause();
    else playerRef.current.play();
  };

  const canToggle = !isRecording && (Boolean(source) || status.isPlaying);
  return { ...status, canToggle, togglePlayback };
};
