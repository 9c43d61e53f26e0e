import { screen, waitFor } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { findButton } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { uploadPhoto } from '../../support/uploadPhoto';

const DAY_MS = 86_400_000;
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

let team, phone, user;

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  ({ team } = await createTestTeam());
  const { id: projectId } = await createProject(team.admin);
  await uploadPhoto(team.member, { projectId });
  phone = await startScreenPhone({ account: team.member });
  ({ user } = renderScreen(phone, 'Project', { projectId }));
});

it('keeps the camera button above the home bar', async () => {
  expect(await findButton('Take photo')).toHaveStyle({ bottom: INSETS.bottom });
});

it('heads the photos "Yesterday" after a day in the background', async () => {
  await screen.findByText('Today');
  phone.controls.setConnectionType('none');
  await screen.findByText(/^No signal/);
  phone.controls.setForeground(false);
  phone.controls.setNowMs(Date.now() + DAY_MS);

  phone.controls.setForeground(true);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('moves a selected photo to a new project at the searched address', async () => {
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
