import { screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildJsonResponse } from '../../support/interceptors';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const isDeletion = ({ method }) => method === 'DELETE';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

describe('with an unsent photo', () => {
  const renderWithUnsentPhoto = async () => {
    const { team } = await createTestTeam();
    const { id: projectId } = await createProject(team.admin);
    const phone = await startScreenPhone({ account: team.member });
    phone.controls.setConnectionType('cellular');
    await phone.takePhoto({ projectId });
    const { user } = renderScreen(phone, 'DeleteAccount');
    await screen.findByText('1 item is only on this phone');
    return { phone, projectId, user };
  };

  it('blocks the deletion', async () => {
    await renderWithUnsentPhoto();

    expect(getDeleteButton()).toBeDisabled();
  });

  it('deletes the account once the photo is discarded', async () => {
    const { user } = await renderWithUnsentPhoto();
    await user.press(screen.getByRole('switch', { name: 'Discard what is unsent' }));
    await user.press(getDeleteButton());

    await user.press(screen.getByRole('button', { name: 'Delete for good' }));

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('');
  });

  it('asks again after another photo is taken', async () => {
    const { phone, projectId, user } = await renderWithUnsentPhoto();
    await user.press(screen.getByRole('switch', { name: 'Discard what is unsent' }));

    await phone.takePhoto({ projectId });

    await screen.findByText('2 items are only on this phone');
    expect(getDeleteButton()).toBeDisabled();
  });
});

it('does not delete a team when the typed word is wrong', async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.admin });
  const refusal = { code: 'confirmation_required', teams: [{ id: team.id, name: team.name }] };
  phone.interceptRequests(answerMatching(isDeletion, () => buildJsonResponse(refusal, 409)));
  const { user } = renderScreen(phone, 'DeleteAccount');
  await user.press(await screen.findByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));
  await user.paste(await screen.findByLabelText('Type DELETE to confirm'), 'yes');

  await user.press(screen.getByRole('button', { name: 'Delete everything' }));

  expect(await screen.findByText('That isn’t the word DELETE.')).toBeOnTheScreen();
  expect(phone.requests.filter(isDeletion)).toHaveLength(1);
});
