import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteChecklist, saveItemScan } from '../../../tools/actions/editChecklists';
import { listTemplates } from '../../../tools/database/checklists';
import { findButton } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { startChecklistPhone } from '../../support/startChecklistPhone';

const ITEMS = ['Ridge', ['Panel label', 'scan'], ['Ladder', 'check']];

const openChecklist = async (items = ITEMS) => {
  const context = await startChecklistPhone(items, { startDevice: startScreenPhone });
  const { phone, checklistId } = context;
  return { ...context, ...renderScreen(phone, 'Checklist', { checklistId }) };
};

const chooseItemAction = async (user, title, action) => {
  await user.press(await findButton(`Options for ${title}`));
  await user.press(await findButton(action));
};

const pasteItems = async (user, text) => {
  await user.press(await findButton('Add items'));
  await user.paste(await screen.findByLabelText('One item per line'), text);
  await user.press(await findButton(/^Add \d+ item/));
};

it('shows who checked an item and when', async () => {
  const { user, team } = await openChecklist();

  await user.press(await screen.findByRole('checkbox', { checked: false }));

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(
    new RegExp(`${team.member.displayName} · \\d+:\\d\\d`),
  );
});

it('unchecks an item on a second tap', async () => {
  const { user } = await openChecklist();
  await user.press(await screen.findByRole('checkbox', { checked: false }));

  await user.press(await screen.findByRole('checkbox', { checked: true }));

  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
});

it('stops offering the camera when the last photo item is not applicable', async () => {
  const { user } = await openChecklist();

  await chooseItemAction(user, 'Ridge', 'Mark as not applicable');

  await screen.findByText('0 of 2 done');
  expect(screen.queryByText('Shoot the next item')).toBeNull();
});

it('stores the value and format of a scanned code', async () => {
  const { user, readItems } = await openChecklist();
  await user.press(await findButton('Panel label, Scan a code'));

  fireEvent(await screen.findByTestId('camera-view'), 'barcodeScanned', {
    type: 'datamatrix',
    data: 'PANEL-4',
  });

  await screen.findByText('1 of 3 done');
  expect((await readItems())[1]).toMatchObject({ scanValue: 'PANEL-4', scanFormat: 'datamatrix' });
});

it('keeps a typed code when a label passes the camera meanwhile', async () => {
  const { user } = await openChecklist();
  await user.press(await findButton('Panel label, Scan a code'));
  const cameraView = await screen.findByTestId('camera-view');
  await user.press(await findButton('Type the code'));
  await user.paste(await screen.findByLabelText('Panel label'), ' PANEL-4 ');

  fireEvent(cameraView, 'barcodeScanned', { type: 'qr', data: 'PANEL-5' });
  await user.press(await findButton('Save'));

  expect(await findButton(/PANEL-4, Typed/)).toBeOnTheScreen();
});

it('copies a scanned URL as text', async () => {
  const { user, phone, checklist, checklistId } = await openChecklist();
  const value = 'https://example.com/panel?id=4';
  await saveItemScan(phone.session, {
    checklistId,
    itemId: checklist.items[1].id,
    value,
    format: 'qr',
  });

  await chooseItemAction(user, 'Panel label', 'Copy');

  expect(phone.controls.getClipboardText()).toBe(value);
});

it('appends one item for each pasted line', async () => {
  const { user, readItems } = await openChecklist(['Ridge']);

  await pasteItems(user, '1. Valley\r\n\r\n2. Gutter\r\n');

  await screen.findByText('0 of 3 done');
  expect((await readItems()).map(({ title }) => title)).toEqual(['Ridge', 'Valley', 'Gutter']);
});

it('says how many pasted lines exceed the item limit', async () => {
  const { user } = await openChecklist();

  await pasteItems(user, 'Window\n'.repeat(499));

  expect(await screen.findByText(/up to 500 items. Remove 2 lines/)).toBeOnTheScreen();
});

it('names a pasted line that is too long', async () => {
  const { user } = await openChecklist();

  await pasteItems(user, `Valley\n${'Gutter '.repeat(40)}`);

  expect(await screen.findByText(/^Shorten “Gutter/)).toBeOnTheScreen();
});

it('renames an item', async () => {
  const { user } = await openChecklist();
  await chooseItemAction(user, 'Ridge', 'Rename');

  await user.paste(await screen.findByLabelText('Title'), 'Ridge cap');
  await user.press(await findButton('Save'));

  expect(await findButton('Ridge cap, Take a photo')).toBeOnTheScreen();
});

it('returns a removed item to its position on undo', async () => {
  const { user, readItems } = await openChecklist();
  await chooseItemAction(user, 'Ridge', 'Remove item');
  await screen.findByText('0 of 2 done');

  await user.press(await findButton('Undo'));

  await screen.findByText('0 of 3 done');
  expect((await readItems())[0].title).toBe('Ridge');
});

it('saves the items as a template, without their results', async () => {
  const { user, phone } = await openChecklist([['Ladder', 'check']]);
  await user.press(await screen.findByRole('checkbox'));
  await user.press(await findButton('More options'));
  await user.press(await findButton('Save as a template'));

  await user.press(await findButton('Save'));

  await screen.findByText('Template saved');
  const [template] = await phone.runQuery(listTemplates);
  expect(template.items).toEqual([{ title: 'Ladder', type: 'check', order: 0 }]);
});

it('leaves the screen after deleting the checklist', async () => {
  const { user, navigation } = await openChecklist();
  await user.press(await findButton('More options'));
  await user.press(await findButton('Delete checklist'));

  await user.press(await findButton('Delete'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('Checklist'));
});

it('says so when the checklist is deleted while it is open', async () => {
  const { phone, checklistId } = await openChecklist();

  await deleteChecklist(phone.session, { checklistId });

  expect(await screen.findByText('This checklist was deleted')).toBeOnTheScreen();
});

it('disables typing a code when the checklist is deleted during a scan', async () => {
  const { user, phone, checklistId } = await openChecklist();
  await user.press(await findButton('Panel label, Scan a code'));
  await findButton('Type the code');

  await deleteChecklist(phone.session, { checklistId });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Type the code' })).toBeDisabled());
});

it('gives a viewer no control that edits', async () => {
  const { team, checklistId } = await startChecklistPhone(ITEMS);

  renderScreen(await startScreenPhone({ account: team.viewer }), 'Checklist', { checklistId });

  await findButton('Ladder, Not done yet');
  expect(screen.queryAllByRole('button', { name: /options|Add items|Shoot/i })).toEqual([]);
});
