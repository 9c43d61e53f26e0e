import { useStore } from 'zustand';

import { DEFAULT_DEVICE_STATE } from '../fakes/deviceState';
import { Choice, Field, Section } from './PanelControls';
import { usePreviewResource } from './usePreviewResource';

const CONNECTION_OPTIONS = Object.entries({ none: 'Offline', cellular: 'Cellular', wifi: 'Wi-Fi' });
const LANGUAGE_OPTIONS = Object.entries({
  'en-US': 'English',
  'es-MX': 'Español',
  'fr-FR': 'Français',
});
const PERMISSION_OPTIONS = Object.entries({
  undetermined: 'Ask',
  denied: 'Denied',
  granted: 'Allowed',
});
const PERMISSION_LABELS = { camera: 'Camera', microphone: 'Microphone', location: 'Location' };
const FOREGROUND_OPTIONS = [
  [false, 'Background'],
  [true, 'Foreground'],
];
const PITCH_OPTIONS = [
  [0, 'Upright'],
  [90, 'Lying flat'],
];
const STORAGE_OPTIONS = [
  [0, 'Full'],
  [300_000_000, '300 MB'],
  [DEFAULT_DEVICE_STATE.freeBytes, '32 GB'],
];

const parsePosition = (text) => {
  const [lat, lng] = text.split(',').map(Number.parseFloat);
  return Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;
};

const DeviceSections = ({ deviceState, controls, settings }) => {
  const state = useStore(deviceState);
  const { data: scenes = [] } = usePreviewResource(`${settings.previewUrl}/scenes`);
  const lastShare = state.sharedItems.at(-1);

  return (
    <>
      <Section title="Phone">
        <Choice
          label="Network"
          options={CONNECTION_OPTIONS}
          value={state.connectionType}
          onChange={controls.setConnectionType}
        />
        <Choice
          label="Language"
          options={LANGUAGE_OPTIONS}
          value={state.languageTag}
          onChange={controls.setLocale}
        />
        <Choice
          label="Free storage"
          options={STORAGE_OPTIONS}
          value={state.freeBytes}
          onChange={controls.setFreeBytes}
        />
        <Choice
          label="App"
          options={FOREGROUND_OPTIONS}
          value={state.isForeground}
          onChange={controls.setForeground}
        />
        <Field label="Position">
          <input
            type="search"
            list="sites"
            placeholder="No fix. Enter latitude, longitude"
            defaultValue={state.position ? `${state.position.lat}, ${state.position.lng}` : ''}
            onChange={({ target }) => controls.setPosition(parsePosition(target.value))}
          />
          <datalist id="sites">
            {settings.sites?.map(({ name, lat, lng }) => (
              <option key={name} value={`${lat}, ${lng}`} label={name} />
            ))}
          </datalist>
        </Field>
        <Field label="Clipboard">
          <input
            value={state.clipboardText}
            onChange={({ target }) => controls.setClipboardText(target.value)}
          />
        </Field>
        <Field label="Last shared">
          <input readOnly value={lastShare?.message ?? lastShare?.url ?? lastShare?.type ?? ''} />
        </Field>
      </Section>

      <Section title="Camera">
        <Field label="Scene">
          <select
            value={state.sceneName ?? ''}
            onChange={({ target }) => controls.setScene(target.value || null)}
          >
            <option value="">Next scene after each shot</option>
            {scenes.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </Field>
        <Field label="Code to scan">
          <input
            placeholder="Text of a QR code"
            value={state.codeToScan ?? ''}
            onChange={({ target }) => controls.setCodeToScan(target.value || null)}
          />
        </Field>
        <Field label={`Tilt ${state.tilt.rollDegrees}°`}>
          <input
            type="range"
            min={-100}
            max={100}
            value={state.tilt.rollDegrees}
            onChange={({ target }) => controls.setTilt({ rollDegrees: target.valueAsNumber })}
          />
        </Field>
        <Choice
          label="Held"
          options={PITCH_OPTIONS}
          value={state.tilt.pitchDegrees}
          onChange={(pitchDegrees) => controls.setTilt({ pitchDegrees })}
        />
      </Section>

      <Section title="Permissions">
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <Choice
            key={name}
            label={label}
            options={PERMISSION_OPTIONS}
            value={state.permissions[name]}
            onChange={(status) => controls.setPermission(name, status)}
          />
        ))}
      </Section>
    </>
  );
};

export default DeviceSections;
