import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChecklist } from '../../../dev/apiClient/checklists';
import { createReportFixture } from '../../support/createReportFixture';
import { failDatabaseReads } from '../../support/failDatabaseReads';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { writePickedDocument } from '../../support/pickedFiles';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { uploadPhoto } from '../../support/uploadPhoto';

const findButton = (name) => screen.findByRole('button', { name });

const openBuilder = async ({ captureFields = [{}, {}], role = 'member', chosenIndexes } = {}) => {
  const fixture = await createReportFixture(captureFields);
  const { team, projectId, captures, store } = fixture;
  const phone = await startScreenPhone({ account: team[role] });
  const captureIds = chosenIndexes?.map((index) => captures[index].id);
  const { user } = renderScreen(phone, 'ReportBuilder', { projectId, captureIds });

  const createReport = async () => {
    await user.press(await screen.findByRole('button', { name: 'Create PDF', disabled: false }));
    await findButton('Share PDF');
    return store.listEntities('report')[0];
  };
  return { ...fixture, phone, user, createReport };
};

it('makes a captioned, sectioned report of every photo with one press', async () => {
  const { captures, createReport } = await openBuilder();

  expect(await createReport()).toMatchObject({
    captureIds: [captures[0].id, captures[1].id],
    withCaptions: true,
    withSections: true,
  });
});

it('starts with the photos that were selected in the grid', async () => {
  const { captures, createReport } = await openBuilder({ chosenIndexes: [1] });

  expect((await createReport()).captureIds).toEqual([captures[1].id]);
});

it('does not call a project empty when its photos fail to load', async () => {
  const { team, projectId } = await createReportFixture();
  const phone = await startScreenPhone({ account: team.member });
  failDatabaseReads(phone, 'captures.id DESC LIMIT ?');

  renderScreen(phone, 'ReportBuilder', { projectId });

  await findButton('Try again');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(screen.queryByText('No photos to include yet')).toBeNull();
});

it('lists an uncaptioned photo under the title of its checklist item', async () => {
  const { team, projectId } = await createReportFixture([]);
  const checklist = await createChecklist(team.member, { projectId, items: ['Chimney flashing'] });
  await uploadPhoto(team.member, { projectId, checklistItemId: checklist.items[0].id });
  const phone = await startScreenPhone({ account: team.member });
  const { user } = renderScreen(phone, 'ReportBuilder', { projectId });

  await user.press(await findButton('Choose and order'));

  expect(await screen.findByText('Chimney flashing')).toBeOnTheScreen();
});

it('sends the chosen layout', async () => {
  const { user, createReport } = await openBuilder();

  await user.press(await screen.findByRole('radio', { name: '4 photos per page' }));

  expect((await createReport()).perPage).toBe(4);
});

it.each([
  ['Captions', { withCaptions: false }],
  ['Time and location stamp', { withStamp: true }],
])('sends the switch "%s"', async (name, expectedFields) => {
  const { user, createReport } = await openBuilder();

  await user.press(await screen.findByRole('switch', { name }));

  expect(await createReport()).toMatchObject(expectedFields);
});

it('lets an admin add the missing logo', async () => {
  const { user, phone } = await openBuilder({ role: 'admin' });
  phone.controls.setPickedFiles([await writePickedDocument(phone, { name: 'logo.png' })]);

  await user.press(await findButton(/^Company logo/));

  expect(await screen.findByRole('switch', { name: 'Company logo' })).toBeChecked();
});

it('asks for a title', async () => {
  const { user } = await openBuilder();
  await user.clear(await screen.findByLabelText('Title'));

  await user.press(await screen.findByRole('button', { name: 'Create PDF', disabled: false }));

  expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
});

it('moves a photo with a screen reader action', async () => {
  const { user, captures, createReport } = await openBuilder();
  await user.press(await findButton('Choose and order'));

  fireEvent(await findButton('Move photo 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move up' },
  });
  await user.press(await findButton('Done'));

  expect((await createReport()).captureIds).toEqual([captures[1].id, captures[0].id]);
});

it('removes a photo through the menu of its handle', async () => {
  const { user, captures, createReport } = await openBuilder();
  await user.press(await findButton('Choose and order'));
  // user.press holds for real time, which on a busy machine reaches the handle's drag delay.
  fireEvent.press(await findButton('Move photo 1'));

  await user.press(await findButton('Remove from report'));
  await user.press(await findButton('Done'));

  expect((await createReport()).captureIds).toEqual([captures[1].id]);
});

it('saves a corrected caption on the capture', async () => {
  const { user, captures, store } = await openBuilder();
  await user.press(await findButton('Caption of photo 1'));
  await user.paste(await screen.findByLabelText('Caption'), 'Lifted flashing');

  await user.press(await findButton('Save'));

  await waitFor(() =>
    expect(store.getEntity('capture', captures[0].id).caption).toBe('Lifted flashing'),
  );
});

it('lists a photo that is still on this phone as left out', async () => {
  const { user, phone, projectId } = await openBuilder();
  phone.controls.setConnectionType('cellular');
  await phone.takePhoto({ projectId });

  await user.press(await findButton('See'));

  expect(await screen.findByText('Waiting on this phone')).toBeOnTheScreen();
});

it('counts the team-only photos left out', async () => {
  await openBuilder({ captureFields: [{}, { isInternal: true }] });

  expect(await screen.findByText('1 photo left out: team only')).toBeOnTheScreen();
});

it("shows a teammate's unsent photos", async () => {
  const { team, phone, projectId } = await openBuilder();
  const projects = [{ projectId, count: 12, since: new Date().toISOString() }];

  await team.admin.api.put('/me/unsent-captures', { deviceId: 'tablet', projects });
  await phone.finishSync();

  expect(await screen.findByText(/Ada Moreno has 12 photos/)).toBeOnTheScreen();
});

it('makes one report when a request is repeated after its reply was lost', async () => {
  const { user, phone, store, createReport } = await openBuilder();
  phone.interceptRequests(
    answerMatching(
      ({ path }) => path === '/reports',
      (request, forwardRequest) =>
        forwardRequest().then(() => buildErrorResponse(503, 'service_unavailable')),
    ),
  );
  await user.press(await screen.findByRole('button', { name: 'Create PDF', disabled: false }));
  await screen.findByText(/unavailable right now/);
  phone.stopIntercepting();

  await createReport();

  expect(store.listEntities('report')).toHaveLength(1);
});

it('cannot create a report with no photos', async () => {
  await openBuilder({ captureFields: [] });
  await screen.findByText('No photos to include yet');

  expect(await findButton('Create PDF')).toBeDisabled();
});

it('cannot create a report offline', async () => {
  const { phone } = await openBuilder();
  await findButton('Choose and order');

  phone.controls.setConnectionType('none');

  await screen.findByText('Connect to use this');
  expect(await findButton('Create PDF')).toBeDisabled();
});

it('shows a viewer no form', async () => {
  await openBuilder({ role: 'viewer' });

  expect(await screen.findByText(/Your role doesn’t allow this/)).toBeOnTheScreen();
});
