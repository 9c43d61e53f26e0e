import { DAY_MS } from '../../../constants/durations';
import { updateCapture } from '../../../tools/actions/editCaptures';
import { searchLibrary } from '../../../tools/actions/searchLibrary';
import { getCapture } from '../../../tools/database/captures';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

const TWO_DAYS_MS = 2 * DAY_MS;

describe('a result from a project that the phone does not follow', () => {
  let team, projectId, phone, captureId;

  beforeEach(async () => {
    ({ team, projectId, phone } = await startMemberPhone());
    ({ id: captureId } = await uploadPhoto(team.admin, { projectId }));
    await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });
    await phone.finishSync();
    await searchLibrary(phone.session, {});
  });

  it('stays readable after the next pull', async () => {
    await phone.finishSync();

    expect(await phone.runQuery(getCapture, { captureId })).toMatchObject({ projectId });
  });

  it('can be edited', async () => {
    await updateCapture(phone.session, { captureId, fields: { caption: 'Rot' } });

    await phone.finishSync();

    expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({ caption: 'Rot' });
  });

  it('is updated by the next search', async () => {
    await team.admin.api.patch(`/captures/${captureId}`, { caption: 'Rot' });

    await searchLibrary(phone.session, {});

    expect(await phone.runQuery(getCapture, { captureId })).toMatchObject({ caption: 'Rot' });
  });

  it('leaves the phone once the search is more than a day old', async () => {
    phone.controls.setNowMs(phone.session.services.clock.getNowMs() + TWO_DAYS_MS);

    await phone.finishSync();

    expect(await phone.runQuery(getCapture, { captureId })).toBeNull();
  });
});
