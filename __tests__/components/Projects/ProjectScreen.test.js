import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { findButton } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { uploadPhoto } from '../../support/uploadPhoto';

it('moves a selected photo to a new project at the searched address', async () => {
  const { team } = await createTestTeam();
  const { id: projectId } = await createProject(team.admin);
  await uploadPhoto(team.member, { projectId });
  const phone = await startScreenPhone({ account: team.member });
  const { user } = renderScreen(phone, 'Project', { projectId });
  await user.longPress(await findButton(/^Photo, /));
  await user.press(await findButton('Move'));
  await user.paste(await screen.findByPlaceholderText('Search by name or address'), '48 Birch Ln');
  await user.press(await findButton('New project'));

  await user.press(await findButton('Create and move'));

  await waitFor(async () =>
    expect((await team.admin.api.get('/projects')).results).toContainEqual(
      expect.objectContaining({ address: '48 Birch Ln', captureCount: 1 }),
    ),
  );
});
