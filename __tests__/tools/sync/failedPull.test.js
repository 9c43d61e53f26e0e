import { buildErrorResponse } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

it('keeps the error of a failed pull when another pull was requested during it', async () => {
  const { phone } = await startMemberPhone();
  phone.controls.setConnectionType('none');
  await phone.restartApp();
  phone.controls.setForeground(false);
  phone.interceptRequests(({ path }, forwardRequest) => {
    if (path === '/me') phone.session.sync.pullChanges();
    return path.startsWith('/sync') ? buildErrorResponse(500, 'server_error') : forwardRequest();
  });
  phone.controls.setConnectionType('wifi');

  await phone.session.sync.pullChanges();

  expect(phone.runtime.stores.sync.getState().pullError).toMatchObject({ status: 500 });
});
