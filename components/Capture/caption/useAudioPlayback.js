import { useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '../../../tools/hooks/useIsScreenActive';
import { useServices } from '../../../tools/hooks/useRuntime';

const IDLE_STATUS = { isPlaying: false, positionS: 0, hasError: false };

/** Plays source on demand. Nothing loads before the first tap, and leaving the screen stops it. */
export const useAudioPlayback = (source) => {
  const { audio } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState(IDLE_STATUS);
  const playerRef = useRef(null);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    return () => {
      playerRef.current?.release();
      playerRef.current = null;
      setStatus(IDLE_STATUS);
    };
  }, [isScreenActive]);

  const togglePlayback = () => {
    if (!playerRef.current || status.hasError) {
      playerRef.current?.release();
      playerRef.current = audio.createPlayer(source, setStatus);
    }
    if (status.isPlaying) playerRef.current.pause();
    else playerRef.current.play();
  };

  return { ...status, togglePlayback };
};
