import { screen, waitFor } from '@testing-library/react-native';

import { uploadAttachment } from '../../../dev/apiClient/attachments';
import { saveAttachment } from '../../../tools/actions/editAttachments';
import { findButton } from '../../support/openCamera';
import { writePickedDocument } from '../../support/pickedFiles';
import { renderScreen } from '../../support/renderScreen';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';

const SHARED_PERMIT = { type: 'file', uri: expect.stringMatching(/\/Permit\.pdf$/) };

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
});

const openFiles = (targetPhone = phone) =>
  renderScreen(targetPhone, 'ProjectFiles', { projectId }).user;

const pullFileFrom = async (account) => {
  await uploadAttachment(account, { projectId });
  await phone.finishSync();
};

it('lists a file that is added offline', async () => {
  phone.controls.setConnectionType('none');
  phone.controls.setPickedFiles([await writePickedDocument(phone)]);

  await openFiles().press(await findButton('Add a file'));

  expect(await screen.findByText('Permit.pdf')).toBeOnTheScreen();
});

it('names the limit when a file is too large', async () => {
  phone.controls.setPickedFiles([await writePickedDocument(phone, { sizeBytes: 300_000_000 })]);

  await openFiles().press(await findButton('Add a file'));

  expect(await screen.findByText('This file is over the 200 MB limit.')).toBeOnTheScreen();
});

it('downloads and shares the file of a teammate', async () => {
  await pullFileFrom(team.admin);

  await openFiles().press(await screen.findByText('Permit.pdf'));

  await waitFor(() => expect(phone.controls.getSharedItems()).toMatchObject([SHARED_PERMIT]));
});

it('shares an unsent file under its own name', async () => {
  phone.controls.setConnectionType('none');
  await saveAttachment(phone.session, { projectId, file: await writePickedDocument(phone) });

  await openFiles().press(await screen.findByText('Permit.pdf'));

  await waitFor(() => expect(phone.controls.getSharedItems()).toMatchObject([SHARED_PERMIT]));
});

it('asks for a connection to open a file that is not on the phone', async () => {
  await pullFileFrom(team.admin);
  phone.controls.setConnectionType('none');

  openFiles();

  expect(await screen.findByRole('button', { name: /Connect to use this/ })).toBeDisabled();
});

it('deletes a file after a confirmation', async () => {
  await pullFileFrom(team.member);
  const user = openFiles();

  await user.press(await findButton('Delete Permit.pdf'));
  await user.press(await findButton('Delete file'));

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('does not let a member delete the file of a teammate', async () => {
  await pullFileFrom(team.admin);

  openFiles();

  await screen.findByText('Permit.pdf');
  expect(screen.queryByRole('button', { name: 'Delete Permit.pdf' })).toBeNull();
});

it('does not let a viewer add a file', async () => {
  openFiles(await startPhone({ account: team.viewer }));

  await screen.findByText('No files yet');
  expect(screen.queryByText('Add a file')).toBeNull();
});
