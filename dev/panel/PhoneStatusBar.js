import Ionicons from '@expo/vector-icons/Ionicons';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import './phoneStatusBar.css';

const CONNECTION_ICONS = { wifi: 'wifi', cellular: 'cellular', none: 'airplane' };
// The first layer inverts what is behind the text, and the second removes the colour of the result.
const BLEND_MODES = ['difference', 'saturation'];

const PhoneStatusBar = ({ deviceState }) => {
  const connectionType = useStore(deviceState, (state) => state.connectionType);

  return createPortal(
    BLEND_MODES.map((mixBlendMode) => (
      <div key={mixBlendMode} className="status-bar" style={{ mixBlendMode }} aria-hidden>
        <Ionicons name={CONNECTION_ICONS[connectionType]} size={17} color="white" />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
    )),
    document.body,
  );
};

export default PhoneStatusBar;
