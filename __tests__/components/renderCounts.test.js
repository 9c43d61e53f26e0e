import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';

import AppProviders from '../../components/Common/AppProviders';
import CaptureGrid from '../../components/Grid/CaptureGrid';
import { createProject } from '../../dev/apiClient/projects';
import { moveCaptures } from '../../tools/actions/editCaptures';
import { listCaptures } from '../../tools/database/captures';
import { RuntimeContext } from '../../tools/hooks/useRuntime';
import { setUploadProgress } from '../../tools/stores/uploadsStore';
import { createTestTeam } from '../support/createTestTeam';
import { takeRenderedIds } from '../support/profileRenders';
import { renderScreen, startScreenPhone } from '../support/renderScreen';
import { uploadPhoto } from '../support/uploadPhoto';

function mockProfiledComponent(path, getId) {
  const { profileModule } = jest.requireActual('../support/profileRenders');
  return profileModule(jest.requireActual(`../../components/${path}`), getId);
}

// None of these is memoized, so each renders whenever its cell, row or screen does.
jest.mock('../../components/Grid/CaptureImage', () =>
  mockProfiledComponent('Grid/CaptureImage', ({ capture }) => `image ${capture?.id}`),
);
jest.mock('../../components/Uploads/UploadThumbnail', () =>
  mockProfiledComponent('Uploads/UploadThumbnail', ({ upload }) => `upload ${upload.id}`),
);
jest.mock('../../components/Projects/ProjectHeader', () =>
  mockProfiledComponent('Projects/ProjectHeader', () => 'project header'),
);
jest.mock('../../components/Camera/Viewfinder', () =>
  mockProfiledComponent('Camera/Viewfinder', () => 'viewfinder'),
);

/** Runs runTask and the live queries that it triggers, and returns the ids that rendered. */
const recordRenders = async (runTask) => {
  takeRenderedIds();
  await act(async () => {
    await runTask();
  });
  return takeRenderedIds();
};

const openScreen = async (phone, name, params) => {
  renderScreen(phone, name, params);
  await act(() => Promise.resolve());
  expect(takeRenderedIds()).not.toEqual([]);
};

/** Returns a project whose `captureIds` are newest first, so the first one is its cover. */
const createProjectWithPhotos = async (account, day) => {
  const project = await createProject(account);
  const captureIds = [];
  for (const hour of [13, 12, 11, 10]) {
    const takenAt = `2025-03-${day}T${hour}:00:00Z`;
    captureIds.push((await uploadPhoto(account, { projectId: project.id, takenAt })).id);
  }
  return { ...project, captureIds };
};

let admin;
let phone;
let projects;

beforeEach(async () => {
  const { team } = await createTestTeam();
  admin = team.admin;
  projects = await Promise.all(
    [15, 14, 13, 12, 11].map((day) => createProjectWithPhotos(admin, day)),
  );
  phone = await startScreenPhone({ account: team.member });
});

describe('the level', () => {
  it('renders nothing when the phone tilts', async () => {
    await openScreen(phone, 'Tabs', { screen: 'Camera' });

    const renderedIds = await recordRenders(() => phone.controls.setTilt({ rollDegrees: 5 }));

    expect(renderedIds).toEqual([]);
  });
});

describe('upload progress', () => {
  let uploadId;
  const reportProgress = (sentBytes) =>
    setUploadProgress(phone.session.stores.uploads, uploadId, sentBytes);

  beforeEach(async () => {
    phone.controls.setConnectionType('none');
    uploadId = await phone.takePhoto({ projectId: projects[0].id });
    await phone.takePhoto({ projectId: projects[0].id });
    reportProgress(1);
  });

  it('renders only its own row in Uploads', async () => {
    await openScreen(phone, 'Tabs', { screen: 'Uploads' });

    expect(await recordRenders(() => reportProgress(2))).toEqual([`upload ${uploadId}`]);
  });

  it('does not render Camera', async () => {
    await openScreen(phone, 'Tabs', { screen: 'Camera' });

    expect(await recordRenders(() => reportProgress(2))).toEqual([]);
  });

  it('does not render the project', async () => {
    await openScreen(phone, 'Project', { projectId: projects[0].id });

    expect(await recordRenders(() => reportProgress(2))).toEqual([]);
  });
});

describe('a sync', () => {
  it('renders nothing when nothing is new', async () => {
    await openScreen(phone, 'Project', { projectId: projects[0].id });

    expect(await recordRenders(phone.finishSync)).toEqual([]);
  });

  it('renders only the cell of an edited capture', async () => {
    const captureId = projects[0].captureIds[2];
    await openScreen(phone, 'Project', { projectId: projects[0].id });

    const renderedIds = await recordRenders(async () => {
      await admin.api.patch(`/captures/${captureId}`, { caption: 'Loose flashing' });
      await phone.finishSync();
    });

    expect(renderedIds).toEqual([`image ${captureId}`]);
  });

  it('does not render a project row that only moves down the list', async () => {
    await openScreen(phone, 'Tabs', { screen: 'Projects' });

    const renderedIds = await recordRenders(async () => {
      await uploadPhoto(admin, { projectId: projects[3].id });
      await phone.finishSync();
    });

    expect(renderedIds).not.toContain(`image ${projects[1].captureIds[0]}`);
  });

  it('renders nothing while the server acknowledges a bulk move', async () => {
    const captureIds = projects[0].captureIds.slice(1);
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    phone.interceptRequests((request, forwardRequest) => release.then(forwardRequest));
    await moveCaptures(phone.session, { captureIds, projectId: projects[1].id });
    await openScreen(phone, 'Project', { projectId: projects[0].id });

    const renderedIds = await recordRenders(async () => {
      releaseRequests();
      await phone.finishSync();
    });

    expect(renderedIds).toEqual([]);
  });
});

it('a grid of 10,000 photos mounts fewer than 100 cells', async () => {
  const [capture] = await phone.runQuery(listCaptures);
  const captures = Array.from({ length: 10_000 }, () => ({ ...capture, id: randomUUID() }));

  render(
    <RuntimeContext value={phone.runtime}>
      <AppProviders>
        <CaptureGrid captures={captures} />
      </AppProviders>
    </RuntimeContext>,
  );

  expect((await screen.findAllByRole('button')).length).toBeLessThan(100);
});
