import { createTeam, signUp } from '../../../dev/apiClient/accounts';
import { createProject } from '../../../dev/apiClient/projects';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';

const fetchHealth = (switches) => {
  const server = createMemoryServer();
  Object.assign(server.switches, switches);
  return server.fetch(`${server.apiUrl}/health`);
};

const waitForEvent = (socket, handlerName) =>
  new Promise((resolve) => {
    socket[handlerName] = resolve;
  });

describe('switches', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects like a failed connection while isOffline', async () => {
    await expect(fetchHealth({ isOffline: true })).rejects.toThrow('Failed to fetch');
  });

  it('answers 500 while isFailing', async () => {
    const response = await fetchHealth({ isFailing: true });

    expect(response.status).toBe(500);
  });

  it('answers only after latencyMs', async () => {
    jest.useFakeTimers();
    const startMs = Date.now();

    const responsePromise = fetchHealth({ latencyMs: 2000, isFailing: true });
    await jest.runAllTimersAsync();
    await responsePromise;

    expect(Date.now() - startMs).toBe(2000);
  });
});

describe('change socket', () => {
  it('signals a change in its team', async () => {
    const server = createMemoryServer();
    const account = await signUp(server, { email: 'dana@example.com', displayName: 'Dana' });
    const admin = await createTeam(account, 'Ridgeline');
    const socket = server.createSocket();
    socket.send(JSON.stringify({ accessToken: admin.accessToken, teamId: admin.teamId }));
    await waitForEvent(socket, 'onmessage');

    const [event] = await Promise.all([waitForEvent(socket, 'onmessage'), createProject(admin)]);

    expect(JSON.parse(event.data)).toEqual({ type: 'changed' });
  });

  it('closes with 4401 for an unknown token', async () => {
    const socket = createMemoryServer().createSocket();

    socket.send(JSON.stringify({ accessToken: 'unknown', teamId: 'unknown' }));

    expect(await waitForEvent(socket, 'onclose')).toEqual({ code: 4401 });
  });
});
