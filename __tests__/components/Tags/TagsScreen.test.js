import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { addTag } from '../../../dev/apiClient/tags';
import { createTestTeam } from '../../support/createTestTeam';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { uploadPhoto } from '../../support/uploadPhoto';

let team, user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

const submitName = async (name) => {
  await pressButton(/Rename/);
  await user.paste(await screen.findByDisplayValue('Leek'), name);
  await pressButton('Save');
};

const fetchTagNames = async () => {
  const { results } = await team.admin.api.get('/tags');
  return results.map(({ name }) => name).sort();
};

beforeEach(async () => {
  ({ team } = await createTestTeam());
  const { id: projectId } = await createProject(team.admin);
  for (const name of ['Leak', 'Leek']) {
    await addTag(team.admin, await uploadPhoto(team.admin, { projectId }), name);
  }
  ({ user } = renderScreen(await startScreenPhone({ account: team.member }), 'Tags'));
  await pressButton(/Leek/);
});

it('renames a tag', async () => {
  await submitName('Drip');

  await waitFor(async () => expect(await fetchTagNames()).toEqual(['Drip', 'Leak']));
});

it('merges into an existing name after a confirmation', async () => {
  await submitName('leak');

  await pressButton('Merge tags');

  await waitFor(async () => expect(await fetchTagNames()).toEqual(['Leak']));
});

it('deletes a tag after a confirmation', async () => {
  await pressButton(/Delete/);

  await pressButton('Delete tag');

  await waitFor(async () => expect(await fetchTagNames()).toEqual(['Leak']));
});

it('opens the library filtered by the tag', async () => {
  await pressButton(/Show photos/);

  expect(await screen.findByRole('button', { name: 'Clear the filter Leek' })).toBeOnTheScreen();
});
