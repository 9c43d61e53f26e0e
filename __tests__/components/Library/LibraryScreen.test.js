import { act, screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { addTag } from '../../../dev/apiClient/tags';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { findButton } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';
import { uploadPhoto } from '../../support/uploadPhoto';

const renderLibrary = (phone) => renderScreen(phone, 'Tabs', { screen: 'Library' });
const typeSearch = async (user, text) =>
  user.paste(await screen.findByPlaceholderText(/^Search captions/), text);
const countPhotos = () => screen.queryAllByLabelText(/^Photo, /).length;

it('shows the empty state to a new team', async () => {
  const { team } = await createTestTeam();

  renderLibrary(await startScreenPhone({ account: team.member }));

  expect(await screen.findByText('No photos yet')).toBeVisible();
});

describe('with two photos', () => {
  let team, projectId, phone;

  beforeEach(async () => {
    ({ team } = await createTestTeam());
    ({ id: projectId } = await createProject(team.admin));
    await uploadPhoto(team.admin, { projectId, caption: 'Cracked tile' });
    await addTag(
      team.admin,
      await uploadPhoto(team.member, { projectId, caption: 'Stain' }),
      'Leak',
    );
    phone = await startScreenPhone({ account: team.member });
  });

  it('shows the tag that a search matched', async () => {
    const { user } = renderLibrary(phone);

    await typeSearch(user, 'leaks');

    expect(await findButton(/Stain, Leak, 12 Oak St$/)).toBeOnTheScreen();
    await waitFor(() => expect(countPhotos()).toBe(1));
  });

  it('returns from a search with no match to all photos', async () => {
    const { user } = renderLibrary(phone);
    await typeSearch(user, 'asbestos');

    await user.press(await findButton('Show all photos'));

    await waitFor(() => expect(countPhotos()).toBe(2));
  });

  it('filters by tag', async () => {
    const { user } = renderLibrary(phone);

    await user.press(await findButton('Tag'));
    await user.press(await findButton(/Leak/));

    await waitFor(() => expect(countPhotos()).toBe(1));
  });

  it('translates the date filter after a language change', async () => {
    const { user } = renderLibrary(phone);
    await user.press(await findButton('Date'));
    await user.press(await findButton('30 days'));

    await act(async () => phone.runtime.stores.settings.setState({ language: 'fr' }));

    expect(await findButton('Retirer le filtre 30 jours')).toBeOnTheScreen();
  });

  it('adds a photo that a teammate uploads', async () => {
    renderLibrary(phone);
    await waitFor(() => expect(countPhotos()).toBe(2));

    await uploadPhoto(team.admin, { projectId, caption: 'Rot' });

    expect(await screen.findByLabelText(/^Photo, .*Rot$/)).toBeOnTheScreen();
  });

  it('searches the phone offline, and says so', async () => {
    phone.controls.setConnectionType('none');
    const { user } = renderLibrary(phone);

    await typeSearch(user, 'crack');

    await screen.findByText('No signal. Showing only what’s on this phone.');
    await waitFor(() => expect(countPhotos()).toBe(1));
  });

  it('falls back to the phone when the server fails, and says so', async () => {
    phone.interceptRequests(
      answerMatching(
        ({ path }) => path.startsWith('/library'),
        () => buildErrorResponse(500, 'server_error'),
      ),
    );

    renderLibrary(phone);

    await screen.findByText(/^The library didn’t load/);
    await waitFor(() => expect(countPhotos()).toBe(2));
  });

  it('offers a viewer no selection', async () => {
    renderLibrary(await startScreenPhone({ account: team.viewer }));

    await waitFor(() => expect(countPhotos()).toBe(2));
    expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
  });

  it('hides the tab bar in selection mode', async () => {
    const { user } = renderLibrary(phone);

    await user.press(await findButton('Select'));

    expect(screen.queryByRole('tab', { name: 'Account' })).toBeNull();
  });

  it('offers a retry when the tag sheet cannot read the database', async () => {
    const { user } = renderLibrary(phone);
    await user.press(await findButton('Select'));
    await user.press(await screen.findByRole('checkbox', { name: /Stain/ }));
    await user.press(await findButton(/Organize/));
    jest.spyOn(phone.session.database, 'selectRows').mockRejectedValue(new Error('disk I/O error'));

    await user.press(await findButton(/Add a tag/));

    expect(await findButton('Try again')).toBeOnTheScreen();
  });

  describe('both selected, in the tag sheet', () => {
    let user;

    beforeEach(async () => {
      ({ user } = renderLibrary(phone));
      await user.press(await findButton('Select'));
      for (const photo of await screen.findAllByRole('checkbox')) await user.press(photo);
      await user.press(await findButton(/Organize/));
      await user.press(await findButton(/Add a tag/));
    });

    const searchServer = async (search) =>
      (await team.admin.api.get(`/library?search=${search}`)).results;

    it('shows how many have a tag', async () => {
      expect(await screen.findByText('Leak · 1 of 2')).toBeOnTheScreen();
    });

    it('adds a suggested tag to the rest', async () => {
      await user.press(await findButton('Add the tag Leak'));

      await waitFor(async () => expect(await searchServer('leak')).toHaveLength(2));
    });

    it('removes a tag', async () => {
      await user.press(await findButton('Remove the tag Leak'));

      await waitFor(async () => expect(await searchServer('leak')).toHaveLength(0));
    });

    it('adds the typed name on Done', async () => {
      await user.paste(await screen.findByPlaceholderText('Find or create a tag'), 'Mold');

      await user.press(await findButton('Done'));

      await waitFor(async () => expect(await searchServer('mold')).toHaveLength(2));
    });
  });
});
