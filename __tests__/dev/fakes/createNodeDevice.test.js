import { create as createAxiosClient } from 'axios';

import { createNodeDevice } from '../../../dev/fakes/node/createNodeDevice';

const API_URL = 'https://api.example.test';

let fetch, services, controls, dispose;

beforeEach(() => {
  fetch = jest.fn(async () => Response.json({ isStored: true }));
  ({ services, controls, dispose } = createNodeDevice({ apiUrl: API_URL, fetch }));
});

afterEach(() => dispose());

const sendPost = () =>
  createAxiosClient({ adapter: services.httpAdapter }).post(`${API_URL}/projects`, { name: 'A' });

it('sends axios requests through the injected fetch', async () => {
  const response = await sendPost();

  expect(fetch).toHaveBeenCalledWith(
    `${API_URL}/projects`,
    expect.objectContaining({ method: 'POST', body: '{"name":"A"}' }),
  );
  expect(response.data).toEqual({ isStored: true });
});

it('fails a request while offline', async () => {
  controls.setConnectionType('none');

  await expect(sendPost()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('fails a request in flight when the connection drops', async () => {
  fetch.mockImplementation(() => {
    controls.setConnectionType('none');
    return new Promise(() => {});
  });

  await expect(sendPost()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('uploads a range with its length and MD5', async () => {
  const uri = await controls.writeCameraFile({ content: '--abc--' });
  await services.files.moveFile(uri, 'captures/a.jpg');

  await services.files.uploadRange({ path: 'captures/a.jpg', start: 2, length: 3, url: API_URL });

  expect(fetch.mock.calls[0][1].headers).toMatchObject({
    'Content-Length': '3',
    'X-Content-MD5': '900150983cd24fb0d6963f7d28e17f72',
  });
});

it('writes a download to its path', async () => {
  fetch.mockResolvedValue(new Response('12345'));

  await services.files.downloadFile({ url: API_URL, path: 'reports/a.pdf' });

  expect(await services.files.getSizeBytes('reports/a.pdf')).toBe(5);
});

it('keeps only committed rows when the app is terminated', async () => {
  const connection = await services.database.openDatabase('test.db');
  await connection.execAsync('CREATE TABLE items (id); INSERT INTO items VALUES (1); BEGIN');
  await connection.runAsync('INSERT INTO items VALUES (?)', [2]);

  controls.terminateApp();

  const reopened = await services.database.openDatabase('test.db');
  expect(await reopened.getAllAsync('SELECT id FROM items')).toEqual([{ id: 1 }]);
});

it('fires only the due timers when the clock advances', () => {
  const firedDelays = [];
  for (const delayMs of [300, 100, 200]) {
    services.clock.scheduleCallback(() => firedDelays.push(delayMs), delayMs);
  }

  controls.advanceClock(200);

  expect(firedDelays).toEqual([100, 200]);
});
