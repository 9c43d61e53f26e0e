import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const renderTeamScreen = async (account) => {
  const phone = await startScreenPhone({ account });
  const { user } = renderScreen(phone, 'Team');
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await screen.findByText('Company');
  return { phone, user, pressButton };
};

const reportUnsentCaptures = async (team, counts) => {
  const projects = [];
  for (const count of counts) {
    const { id: projectId } = await createProject(team.admin);
    projects.push({ projectId, count, since: '2026-03-04T15:00:00Z' });
  }
  await team.member.api.put('/me/unsent-captures', { deviceId: 'field-phone', projects });
};

it('hides the invite button when the team cannot be read', async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.admin });
  jest.spyOn(phone.session.database, 'selectRows').mockRejectedValue(new Error('SQLITE_IOERR'));

  renderScreen(phone, 'Team');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByRole('button', { name: 'Invite people' })).toBeNull();
});

describe('members', () => {
  it('shows a changed role', async () => {
    const { team } = await createTestTeam();
    const { user, pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/Marc Dubois/);

    await user.press(screen.getByRole('radio', { name: 'Admin' }));
    await pressButton('Change role');

    expect(await screen.findByText('Admin · marc@example.com')).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const { team } = await createTestTeam();
    const { pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/Marc Dubois/);
    await pressButton('Remove from team');

    await pressButton('Remove');

    expect(await screen.findByText('2 people')).toBeOnTheScreen();
  });

  it("totals a member's unsent photos over their projects", async () => {
    const { team } = await createTestTeam();
    await reportUnsentCaptures(team, [3, 4]);

    await renderTeamScreen(team.viewer);

    expect(screen.getByText(/^7 photos not uploaded.*Mar 4, 2026/)).toBeOnTheScreen();
  });

  it('warns before removing a member who has unsent photos', async () => {
    const { team } = await createTestTeam();
    await reportUnsentCaptures(team, [3]);
    const { pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/Marc Dubois/);

    await pressButton('Remove from team');

    expect(screen.getByText(/^3 photos are still on their phone/)).toBeOnTheScreen();
  });

  it('tells the last admin why they cannot leave', async () => {
    const { team } = await createTestTeam();
    const { phone, pressButton } = await renderTeamScreen(team.admin);
    const isRemoval = ({ method }) => method === 'DELETE';
    phone.interceptRequests(answerMatching(isRemoval, () => buildErrorResponse(409, 'last_admin')));
    await pressButton('Leave team');

    await pressButton('Leave');

    expect(await screen.findByText(/^A team needs an admin/)).toBeOnTheScreen();
  });

  it('offers a member nothing but leaving', async () => {
    const { team } = await createTestTeam();

    await renderTeamScreen(team.member);

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Back', 'Leave team']);
  });
});

describe('invites', () => {
  it('lists a new email invite under its normalized address', async () => {
    const { team } = await createTestTeam();
    const { user, pressButton } = await renderTeamScreen(team.admin);
    await pressButton('Invite people');

    await user.paste(screen.getByLabelText('Their email'), ' Pat@Example.com');
    await pressButton('Send invite');

    expect(await screen.findByText('pat@example.com')).toBeOnTheScreen();
  });

  it('resends an email invite', async () => {
    const { team } = await createTestTeam();
    const invite = await team.admin.api.post('/invites', {
      kind: 'email',
      role: 'member',
      email: 'pat@example.com',
    });
    const { phone, pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/pat@example.com/);

    await pressButton('Resend invite');

    await screen.findByText('Invite sent to pat@example.com');
    expect(phone.requests.map(({ path }) => path)).toContain(`/invites/${invite.id}/resend`);
  });

  it('copies a join link', async () => {
    const { team } = await createTestTeam();
    const { url } = await team.admin.api.post('/invites', { kind: 'link', role: 'member' });
    const { phone, pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/Join link/);

    await pressButton('Copy');

    await waitFor(() => expect(phone.controls.getClipboardText()).toBe(url));
  });

  it('drops a revoked link from the list', async () => {
    const { team } = await createTestTeam();
    await team.admin.api.post('/invites', { kind: 'link', role: 'member' });
    const { pressButton } = await renderTeamScreen(team.admin);
    await pressButton(/Join link/);
    await pressButton('Revoke link');

    await pressButton('Revoke');

    expect(await screen.findByText('No open invites')).toBeOnTheScreen();
  });

  it('says "Try again" once when the invites cannot be fetched', async () => {
    const { team } = await createTestTeam();
    const phone = await startScreenPhone({ account: team.admin });
    const isInviteList = ({ path }) => path === '/invites';
    phone.interceptRequests(
      answerMatching(isInviteList, () => buildErrorResponse(500, 'internal_error')),
    );

    renderScreen(phone, 'Team');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getAllByText(/Try\sagain/)).toHaveLength(1);
  });

  it('disables inviting offline', async () => {
    const { team } = await createTestTeam();
    const { phone } = await renderTeamScreen(team.admin);

    phone.controls.setConnectionType('none');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Invite people' })).toBeDisabled(),
    );
  });
});

it.each([
  ['Team name', 'name', 'Summit Roofing'],
  ['Phone', 'phone', '555 0142'],
  ['License number', 'licenceNumber', 'RC-20418'],
])('saves %s', async (label, fieldName, text) => {
  const { team } = await createTestTeam();
  const { user, pressButton } = await renderTeamScreen(team.admin);
  await pressButton(new RegExp(`^${label}`));

  await user.paste(screen.getByLabelText(label), ` ${text} `);
  await pressButton('Save');

  await screen.findAllByText(text);
  expect(await team.admin.api.get('/team')).toMatchObject({ [fieldName]: text });
});

it('disables editing the company details offline', async () => {
  const { team } = await createTestTeam();
  const { phone } = await renderTeamScreen(team.admin);

  phone.controls.setConnectionType('none');

  await waitFor(() => expect(screen.getByRole('button', { name: /^Team name/ })).toBeDisabled());
});
