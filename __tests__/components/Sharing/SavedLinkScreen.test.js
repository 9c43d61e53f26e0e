import { screen, waitFor } from '@testing-library/react-native';
import { addDays, endOfDay, formatISO } from 'date-fns';

import { createLink, revokeLink } from '../../../dev/apiClient/links';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { renderScreen } from '../../support/renderScreen';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';

let link, phone, projectId, server, team;

beforeEach(async () => {
  ({ phone, projectId, server, team } = await startMemberPhone());
  link = await createLink(team.member, { projectId, label: 'Adjuster', password: 'secret1' });
});

const renderEditor = (targetPhone = phone) =>
  renderScreen(targetPhone, 'ShareLink', { projectId, linkId: link.id });
const findButton = (name) => screen.findByRole('button', { name });
const findSwitch = (name, checked) => screen.findByRole('switch', { name, checked });
const fetchStoredLink = () => team.member.api.get(`/links/${link.id}`);

it('copies the address', async () => {
  const { user } = renderEditor();

  await user.press(await findButton('Copy'));

  expect(phone.controls.getClipboardText()).toBe(link.url);
});

it('shares the address', async () => {
  const { user } = renderEditor();

  await user.press(await findButton('Share link'));

  expect(phone.controls.getSharedItems()).toMatchObject([{ message: link.url }]);
});

it('saves the captions switch at once', async () => {
  const { user } = renderEditor();

  await user.press(await findSwitch('Show captions', true));

  await findSwitch('Show captions', false);
  expect(await fetchStoredLink()).toMatchObject({ withCaptions: false });
});

it('keeps the stored value and says why when a change is refused', async () => {
  const { user } = renderEditor();
  const isPatch = ({ method }) => method === 'PATCH';
  phone.interceptRequests(answerMatching(isPatch, () => buildErrorResponse(409, 'link_revoked')));

  await user.press(await findSwitch('Show captions', true));

  expect(await screen.findByText('A teammate has revoked this link.')).toBeOnTheScreen();
  expect(await findSwitch('Show captions')).toBeChecked();
});

it('keeps the password after one tap on its switch', async () => {
  const { user } = renderEditor();

  await user.press(await findSwitch('Password', true));

  await findButton(/Remove password/);
  expect(await fetchStoredLink()).toMatchObject({ hasPassword: true });
});

it('removes the password from its menu', async () => {
  const { user } = renderEditor();

  await user.press(await findSwitch('Password', true));
  await user.press(await findButton(/Remove password/));

  await findSwitch('Password', false);
  expect(await fetchStoredLink()).toMatchObject({ hasPassword: false });
});

it('extends an expired link from its main button', async () => {
  server.state.teams
    .get(team.id)
    .updateEntity('link', link.id, { state: 'expired', expiresAt: '2020-01-15T23:59:59Z' });
  const { user } = renderEditor();

  await user.press(await findButton('Choose a new date'));
  await user.press(await screen.findByRole('radio', { name: '7 days' }));

  const expiresAt = formatISO(endOfDay(addDays(phone.runtime.services.clock.getNowMs(), 7)));
  await waitFor(async () => expect(await fetchStoredLink()).toMatchObject({ expiresAt }));
});

it('stops offering a link once it is revoked', async () => {
  const { user } = renderEditor();

  await user.press(await findButton('Revoke link'));
  await user.press(await findButton('Revoke'));

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Share link|Copy/ })).toBeNull();
});

it('starts a new link from a revoked one', async () => {
  await revokeLink(team.member, link);
  const { user } = renderEditor();

  await user.press(await findButton('New link'));

  expect(await findButton('Create and share')).toBeOnTheScreen();
});

it('does not let a frozen link gain photos', async () => {
  server.state.teams.get(team.id).updateEntity('link', link.id, { isFrozen: true });

  renderEditor();

  await screen.findByText(/^A former teammate has this link/);
  expect(await findButton(/Whole project|chosen photos/)).toBeDisabled();
});

it('starts a new link from a frozen one', async () => {
  server.state.teams.get(team.id).updateEntity('link', link.id, { isFrozen: true });
  const { user } = renderEditor();

  await user.press(await findButton('New link'));

  expect(await findButton('Create and share')).toBeOnTheScreen();
});

it('shows a viewer no address and no control', async () => {
  renderEditor(await startPhone({ account: team.viewer }));

  await screen.findByText('Adjuster');

  expect(screen.queryByText(/\/g\//)).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /link/ })).toBeNull();
});
