import { createExport } from '../../../dev/apiClient/fileJobs';
import { shareServerFile } from '../../../tools/actions/shareServerFile';
import { signOut } from '../../../tools/actions/signOut';
import { describeExportFile } from '../../../tools/api/exports';
import { createTestTeam } from '../../support/createTestTeam';
import { hasFile } from '../../support/phoneFiles';
import { startPhone } from '../../support/startPhone';

let phone, download;

beforeEach(async () => {
  const { team } = await createTestTeam();
  phone = await startPhone({ account: team.viewer });
  download = describeExportFile(await createExport(team.viewer));
});

it('shares the file under the name that the server gave it', async () => {
  await shareServerFile(phone.session, download);

  expect(phone.controls.getSharedItems()).toEqual([
    { type: 'file', uri: expect.stringMatching(/\/Export\.zip$/), mimeType: 'application/zip' },
  ]);
});

it('downloads a file once when it is shared twice', async () => {
  await shareServerFile(phone.session, download);

  await shareServerFile(phone.session, download);

  expect(phone.requests.filter(({ path }) => path === download.route)).toHaveLength(1);
});

it('refuses a download that would fill the phone', async () => {
  phone.controls.setFreeBytes(download.file.sizeBytes);

  await expect(shareServerFile(phone.session, download)).rejects.toMatchObject({
    code: 'not_enough_space',
  });
});

it('deletes the download at sign-out', async () => {
  const { downloadsDirectory } = phone.session;
  await shareServerFile(phone.session, download);

  await signOut(phone.runtime);

  expect(hasFile(phone, downloadsDirectory)).toBe(false);
});
