import { createExport } from '../../../dev/apiClient/fileJobs';
import { downloadServerFile } from '../../../tools/actions/downloadServerFile';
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

it('saves the file under the name that the server gave it', async () => {
  const uri = await downloadServerFile(phone.session, download);

  expect(uri).toMatch(/\/Export\.zip$/);
});

it('downloads a file once when it is requested twice', async () => {
  await downloadServerFile(phone.session, download);

  await downloadServerFile(phone.session, download);

  expect(phone.requests.filter(({ path }) => path === download.route)).toHaveLength(1);
});

it('refuses a download that would fill the phone', async () => {
  phone.controls.setFreeBytes(download.file.sizeBytes);

  await expect(downloadServerFile(phone.session, download)).rejects.toMatchObject({
    code: 'not_enough_space',
  });
});

it('deletes the download at sign-out', async () => {
  const { downloadsDirectory } = phone.session;
  await downloadServerFile(phone.session, download);

  await signOut(phone.runtime);

  expect(hasFile(phone, downloadsDirectory)).toBe(false);
});
