import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteCaptures } from '../../../tools/actions/editCaptures';
import { deleteChecklist } from '../../../tools/actions/editChecklists';
import { findButton, waitForCaptures } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { startChecklistPhone } from '../../support/startChecklistPhone';

const ITEMS = ['Ridge', ['Ladder', 'check'], 'Valley', 'Gutter'];

const openItemCamera = async (getParams = () => ({})) => {
  const context = await startChecklistPhone(ITEMS, { startDevice: startScreenPhone });
  const { phone, projectId, checklistId, checklist } = context;
  const params = { projectId, checklistId, ...getParams(checklist.items) };
  const rendered = renderScreen(phone, 'ChecklistCamera', params);
  return { ...context, ...rendered, shutter: await findButton('Take photo') };
};

const waitForExit = (navigation) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('ChecklistCamera'));

const pressWithoutRendering = (shutter, tapCount) =>
  act(() => {
    for (let index = 0; index < tapCount; index += 1) fireEvent.press(shutter);
  });

const countPhotosByItem = (items) =>
  items.filter(({ type }) => type === 'photo').map(({ captureIds }) => captureIds.length);

it('gives each of three taps within one frame its own item', async () => {
  const { shutter, navigation, readItems } = await openItemCamera();

  pressWithoutRendering(shutter, 3);

  await waitForExit(navigation);
  expect(countPhotosByItem(await readItems())).toEqual([1, 1, 1]);
});

it('adds the photo of one tap too many to the last item', async () => {
  const { shutter, navigation, readItems } = await openItemCamera();

  pressWithoutRendering(shutter, 4);

  await waitForExit(navigation);
  expect(countPhotosByItem(await readItems())).toEqual([1, 1, 2]);
});

it('leaves a skipped item open', async () => {
  const { user, phone, shutter, readItems } = await openItemCamera();

  await user.press(await findButton('Skip'));
  await user.press(shutter);

  await waitForCaptures(phone, 1);
  expect(countPhotosByItem(await readItems())).toEqual([0, 1, 0]);
});

it('returns to an item whose shot failed', async () => {
  const { phone, shutter } = await openItemCamera();
  jest.spyOn(phone.controls, 'writeCameraFile').mockRejectedValueOnce(new Error('Camera failed'));

  pressWithoutRendering(shutter, 1);

  expect(screen.getByText('Valley')).toBeOnTheScreen();
  expect(await screen.findByText('Ridge')).toBeOnTheScreen();
});

it('returns to an item whose photo was deleted', async () => {
  const { user, phone, shutter } = await openItemCamera();
  await user.press(shutter);
  const [capture] = await waitForCaptures(phone, 1);
  await findButton('Last shot');

  await deleteCaptures(phone.session, { captureIds: [capture.id] });

  expect(await screen.findByText('Ridge')).toBeOnTheScreen();
});

it('closes after the shot for a single item', async () => {
  const { user, shutter, navigation, readItems } = await openItemCamera((items) => ({
    itemId: items[2].id,
  }));

  await user.press(shutter);

  await waitForExit(navigation);
  expect(countPhotosByItem(await readItems())).toEqual([0, 1, 0]);
});

it('stays open for more photos of one item', async () => {
  const { user, phone, shutter, readItems } = await openItemCamera(([item]) => ({
    itemId: item.id,
    staysOpen: true,
  }));
  await user.press(shutter);
  await findButton('Last shot');

  await user.press(await findButton('Take photo'));

  await waitForCaptures(phone, 2);
  expect(countPhotosByItem(await readItems())).toEqual([2, 0, 0]);
});

it('still saves to the project after the checklist was deleted', async () => {
  const { user, phone, shutter, checklistId, projectId } = await openItemCamera();
  await deleteChecklist(phone.session, { checklistId });

  await user.press(shutter);

  expect(await waitForCaptures(phone, 1)).toMatchObject([{ projectId }]);
});
