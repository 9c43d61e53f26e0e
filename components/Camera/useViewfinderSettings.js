import { useState } from 'react';

import { useSession } from '../../tools/hooks/useSession';
import { useSettings } from '../../tools/hooks/useStores';

const FLASH_MODES = { photo: ['off', 'auto', 'on', 'torch'], video: ['off', 'torch'] };

export const useViewfinderSettings = () => {
  const { stores } = useSession();
  const isGridOn = useSettings((settings) => settings.gridOn);
  const isWholeFrame = useSettings((settings) => settings.wholeFrameOn);
  const [kind, setKind] = useState('photo');
  const [selectedFlashMode, setSelectedFlashMode] = useState('off');
  const [zoom, setZoom] = useState(0);
  const [isZoomOpen, setIsZoomOpen] = useState(false);

  const flashModes = FLASH_MODES[kind];
  const flashMode = flashModes.includes(selectedFlashMode) ? selectedFlashMode : 'off';
  const nextFlashMode = flashModes[(flashModes.indexOf(flashMode) + 1) % flashModes.length];

  return {
    kind,
    setKind,
    flashMode,
    cycleFlashMode: () => setSelectedFlashMode(nextFlashMode),
    zoom,
    setZoom,
    isZoomOpen,
    toggleZoomSlider: () => setIsZoomOpen(!isZoomOpen),
    isGridOn,
    toggleGrid: () => stores.settings.setState({ gridOn: !isGridOn }),
    isWholeFrame,
    toggleWholeFrame: () => stores.settings.setState({ wholeFrameOn: !isWholeFrame }),
  };
};
