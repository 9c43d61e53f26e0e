import { fireEvent, screen } from '@testing-library/react-native';

import { createTemplate } from '../../../dev/apiClient/checklists';
import { createProject } from '../../../dev/apiClient/projects';
import { deleteTemplate } from '../../../tools/actions/editTemplates';
import { listTemplates } from '../../../tools/database/checklists';
import { createTestTeam } from '../../support/createTestTeam';
import { findButton } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

let phone;
let projectId;
let templateId;

beforeEach(async () => {
  const { team } = await createTestTeam();
  projectId = (await createProject(team.admin)).id;
  templateId = (await createTemplate(team.admin, { name: 'Solar', items: ['Array', 'Inverter'] }))
    .id;
  phone = await startScreenPhone({ account: team.member });
  phone.controls.setConnectionType('none');
});

const saveAndReadItems = async (user) => {
  await user.press(await findButton('Save template'));
  await screen.findByText('Template saved');
  return (await phone.runQuery(listTemplates))[0].items;
};

const moveInverterUp = async () =>
  fireEvent(await findButton('Move or remove Inverter'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move up' },
  });

it('duplicates a template', async () => {
  const { user } = renderScreen(phone, 'Templates');
  await user.press(await findButton('Options for Solar'));

  await user.press(await findButton('Duplicate'));

  expect(await findButton(/^Solar \(copy\)/)).toHaveTextContent(/2 photos/);
});

it('restores a deleted template on undo', async () => {
  const { user } = renderScreen(phone, 'Templates');
  await user.press(await findButton('Options for Solar'));
  await user.press(await findButton('Delete'));
  await screen.findByText('No templates yet');

  await user.press(await findButton('Undo'));

  expect(await findButton(/^Solar/)).toHaveTextContent(/2 photos/);
});

it("moves an item with a screen reader's action", async () => {
  const { user } = renderScreen(phone, 'TemplateEditor', { templateId });

  await moveInverterUp();

  expect(await saveAndReadItems(user)).toMatchObject([
    { title: 'Inverter', order: 0 },
    { title: 'Array', order: 1 },
  ]);
});

it("changes an item's type", async () => {
  const { user } = renderScreen(phone, 'TemplateEditor', { templateId });
  await user.press(await findButton(/^Array/));

  await user.press(await screen.findByRole('radio', { name: 'Scan' }));
  await user.press(await findButton('Done'));

  expect(await saveAndReadItems(user)).toMatchObject([
    { title: 'Array', type: 'scan' },
    { title: 'Inverter', type: 'photo' },
  ]);
});

it('asks before discarding a new order', async () => {
  const { user } = renderScreen(phone, 'TemplateEditor', { templateId });
  await moveInverterUp();

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves a template that was deleted while it was being edited', async () => {
  const { user } = renderScreen(phone, 'TemplateEditor', { templateId });
  await moveInverterUp();

  await deleteTemplate(phone.session, { templateId });

  expect(await saveAndReadItems(user)).toHaveLength(2);
});

it('requires a name', async () => {
  const { user } = renderScreen(phone, 'TemplateEditor');

  await user.press(await findButton('Save template'));

  expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
});

it('shows the progress of a checklist added from a template', async () => {
  const { user } = renderScreen(phone, 'Project', { projectId, screen: 'Checklists' });
  await user.press(await findButton('Add a checklist'));

  await user.press(await findButton(/^Solar/));
  await findButton('Shoot the next item');
  await user.press(await findButton('Back'));

  expect(await findButton(/^Solar/)).toHaveTextContent(/Next: Array.*0 of 2 done/);
});

it('says that there is no template to add a checklist from', async () => {
  await deleteTemplate(phone.session, { templateId });
  const { user } = renderScreen(phone, 'Project', { projectId, screen: 'Checklists' });

  await user.press(await findButton('Add a checklist'));

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});

it('adds a checklist from scratch', async () => {
  const { user } = renderScreen(phone, 'Project', { projectId, screen: 'Checklists' });
  await user.press(await findButton('Add a checklist'));
  await user.press(await findButton('Start from scratch'));

  await user.paste(await screen.findByLabelText('Checklist name'), 'Punch list');
  await user.press(await findButton('Create checklist'));

  expect(await screen.findByRole('heading', { name: 'Punch list' })).toBeOnTheScreen();
});
