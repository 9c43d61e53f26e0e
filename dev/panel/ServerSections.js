import axios from 'axios';

import { Choice, Section } from './PanelControls';
import { usePreviewResource } from './usePreviewResource';

const INBOX_POLL_INTERVAL_MS = 2000;

const SWITCHES = [
  {
    name: 'latencyMs',
    label: 'Latency',
    options: [
      [0, 'None'],
      [2000, '2 s'],
      [20_000, '20 s'],
    ],
  },
  {
    name: 'isOffline',
    label: 'Server',
    options: [
      [false, 'Online'],
      [true, 'Offline'],
    ],
  },
  {
    name: 'isFailing',
    label: 'Responses',
    options: [
      [false, 'Normal'],
      [true, '500'],
    ],
  },
];

const ServerSections = ({ settings }) => {
  const switchesUrl = `${settings.apiUrl}/dev/switches`;
  const { data: messages } = usePreviewResource(`${settings.previewUrl}/inbox`, {
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });
  const switches = usePreviewResource(switchesUrl, { enabled: settings.isDemo });
  const lastCodeMessage = messages?.findLast(({ code }) => code);

  const setSwitch = async (name, value) => {
    await axios.put(switchesUrl, { ...switches.data, [name]: value });
    await switches.refetch();
  };

  return (
    <>
      {switches.data && (
        <Section title="In-memory server">
          {SWITCHES.map(({ name, label, options }) => (
            <Choice
              key={name}
              label={label}
              options={options}
              value={switches.data[name]}
              onChange={(value) => setSwitch(name, value)}
            />
          ))}
        </Section>
      )}
      <Section title="Test logins">
        {settings.logins.map(({ role, email, password }) => (
          <p key={email} className="row">
            <span>{role}</span>
            <code>{email}</code>
            <code>{password}</code>
          </p>
        ))}
        {lastCodeMessage && (
          <p className="row">
            <span>Last code</span>
            <code>{lastCodeMessage.to}</code>
            <code>{lastCodeMessage.code}</code>
          </p>
        )}
      </Section>
    </>
  );
};

export default ServerSections;
