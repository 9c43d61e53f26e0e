import { screen } from '@testing-library/react-native';
import { addDays, endOfDay, formatISO } from 'date-fns';

import { answerMatching, loseReply } from '../../support/interceptors';
import { renderScreen } from '../../support/renderScreen';
import { startMemberPhone } from '../../support/startMemberPhone';

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
});

const renderEditor = (params) => renderScreen(phone, 'ShareLink', { projectId, ...params });
const findButton = (name) => screen.findByRole('button', { name });

const submitDraft = async (user) => {
  await user.press(await findButton('Create and share'));
  await findButton('Share link');
  return (await team.member.api.get('/links')).results;
};

const enterPassword = async (user, password) => {
  await user.press(await screen.findByRole('switch', { name: 'Password' }));
  await user.paste(await screen.findByLabelText('Link password'), password);
  await user.press(await findButton('Set password'));
};

it('says that a whole-project link includes later photos', async () => {
  renderEditor();

  expect(await screen.findByText('Includes photos added later')).toBeOnTheScreen();
});

it('creates a link to the captures that it was opened with', async () => {
  const captureId = await phone.takePhoto({ projectId });
  await phone.takePhoto({ projectId });
  await phone.finishSync();
  const { user } = renderEditor({ captureIds: [captureId] });

  const links = await submitDraft(user);

  expect(links).toMatchObject([{ all: false, captureCount: 1, coverCaptureId: captureId }]);
});

it('opens the share sheet with the new link', async () => {
  const { user } = renderEditor();

  const [link] = await submitDraft(user);

  expect(phone.controls.getSharedItems()).toMatchObject([{ message: link.url }]);
});

it('shows how many team-only photos are left out', async () => {
  await phone.takePhoto({ projectId, isInternal: true });

  renderEditor();

  expect(await screen.findByText('1 photo left out: team only')).toBeOnTheScreen();
});

it('cannot create a link when every selected capture is left out', async () => {
  const captureId = await phone.takePhoto({ projectId, isInternal: true });

  renderEditor({ captureIds: [captureId] });

  expect(await findButton('Create and share')).toBeDisabled();
});

it('refuses a password of fewer than 6 characters', async () => {
  const { user } = renderEditor();

  await enterPassword(user, ' short ');

  expect(await screen.findByText('Use at least 6 characters.')).toBeOnTheScreen();
});

it('sends the password', async () => {
  const { user } = renderEditor();

  await enterPassword(user, 'secret1');

  expect(await submitDraft(user)).toMatchObject([{ hasPassword: true }]);
});

it('sends the end of the chosen day as the expiry', async () => {
  const { user } = renderEditor();

  await user.press(await screen.findByRole('switch', { name: 'Expires' }));
  await user.press(await screen.findByRole('radio', { name: '7 days' }));

  const expiresAt = formatISO(endOfDay(addDays(phone.runtime.services.clock.getNowMs(), 7)));
  expect(await submitDraft(user)).toMatchObject([{ expiresAt }]);
});

it('selects the preset that matches the expiry', async () => {
  const { user } = renderEditor();
  await user.press(await screen.findByRole('switch', { name: 'Expires' }));
  await user.press(await screen.findByRole('radio', { name: '30 days' }));

  await user.press(await screen.findByRole('switch', { name: 'Expires' }));

  expect(await screen.findByRole('radio', { name: '30 days' })).toBeChecked();
});

it('creates one link when the first reply is lost', async () => {
  const { user } = renderEditor();
  phone.interceptRequests(answerMatching(({ path }) => path === '/links', loseReply));
  await user.press(await findButton('Create and share'));
  await screen.findByText(/connect/i);
  phone.stopIntercepting();

  const links = await submitDraft(user);

  expect(links).toHaveLength(1);
});

it('offers a retry when the captures cannot be read', async () => {
  const selectRows = jest.spyOn(phone.session.database, 'selectRows');
  selectRows.mockRejectedValue(new Error('SQLITE_IOERR'));
  const { user } = renderEditor();
  const retryButton = await findButton('Try again');
  selectRows.mockRestore();

  await user.press(retryButton);

  expect(await findButton('Create and share')).toBeEnabled();
});

it('disables creation offline', async () => {
  phone.controls.setConnectionType('none');

  renderEditor();

  expect(await findButton(/Create and share/)).toBeDisabled();
  expect(screen.getAllByText('Connect to use this')[0]).toBeOnTheScreen();
});
