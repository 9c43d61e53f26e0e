import { createProject } from '../../../dev/apiClient/projects';
import { listCaptures } from '../../../tools/database/captures';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

it('gives the write lock to a waiting transaction before the next page of a pull', async () => {
  const { team, phone } = await startMemberPhone();
  const { database, teamId } = phone.session;
  // Each project is a page of its own.
  for (const address of ['1 Elm Rd', '2 Elm Rd', '3 Elm Rd']) {
    await uploadPhoto(team.admin, { projectId: (await createProject(team.admin, { address })).id });
  }
  const firstPageCommit = new Promise((resolve) =>
    database.subscribe((changedTables) => changedTables.has('captures') && resolve()),
  );

  const pull = phone.session.sync.pullChanges();
  await firstPageCommit;
  const capturesAtWrite = await database.runTransaction((transaction) =>
    listCaptures(transaction, { teamId }),
  );
  await pull;

  expect(capturesAtWrite).toHaveLength(1);
  expect(await phone.runQuery(listCaptures)).toHaveLength(3);
});
