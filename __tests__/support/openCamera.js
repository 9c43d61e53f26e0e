import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../dev/apiClient/projects';
import { listCaptures } from '../../tools/database/captures';
import { createTestTeam } from './createTestTeam';
import { renderScreen, startScreenPhone } from './renderScreen';

export const SITE_A = { lat: 41.88, lng: -87.63 };
export const SITE_B = { lat: 41.95, lng: -87.7 };

/** Returns {phone, team, projectA, projectB}: an offline member's phone with two pinned projects. */
export const startCameraPhone = async () => {
  const { team } = await createTestTeam();
  const projectA = await createProject(team.admin, { address: '12 Oak St', ...SITE_A });
  const projectB = await createProject(team.admin, {
    name: 'Hébert kitchen',
    address: '48 Birch Ln',
    ...SITE_B,
  });
  const phone = await startScreenPhone({ account: team.member });
  phone.controls.setConnectionType('none');
  return { phone, team, projectA, projectB };
};

export const findButton = (name) => screen.findByRole('button', { name, disabled: false });

export const openCamera = async (phone) => {
  const rendered = renderScreen(phone, 'Tabs', { screen: 'Camera' });
  await findButton('Take photo');
  return rendered;
};

/** Resolves to the phone's captures, newest first, once it has exactly `count`. */
export const waitForCaptures = (phone, count) =>
  waitFor(async () => {
    const captures = await phone.runQuery(listCaptures);
    expect(captures).toHaveLength(count);
    return captures;
  });
