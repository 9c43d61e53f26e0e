import { openChangeSocket } from '../../../tools/sync/openChangeSocket';

it('sends no token over a socket that opens after it was closed', () => {
  const socket = { send: jest.fn(), close: jest.fn() };
  const services = { apiUrl: 'https://photos.example.com', createSocket: () => socket };
  const authorizer = { getAccessToken: () => 'token' };
  const closeSocket = openChangeSocket({ services, authorizer }, 'team', jest.fn());
  closeSocket();

  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(2);
});
