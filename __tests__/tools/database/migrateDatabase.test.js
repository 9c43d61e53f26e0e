import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { createProject } from '../../../dev/apiClient/projects';
import { completeSignIn } from '../../../tools/actions/openAccount';
import { listCaptures } from '../../../tools/database/captures';
import { migrateDatabase, MIGRATIONS } from '../../../tools/database/migrateDatabase';
import { getAccountPaths } from '../../../tools/domain/accountPaths';
import { createTestTeam } from '../../support/createTestTeam';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const readRowsSql = (schemaVersion, ids) =>
  fs
    .readFileSync(path.join(__dirname, `../../support/schemaVersions/${schemaVersion}.sql`), 'utf8')
    .replace(/\$(\w+)/g, (_, name) => ids[name]);

describe.each(SCHEMA_VERSIONS)('a populated database of schema version %i', (schemaVersion) => {
  const captureId = randomUUID();
  let team;
  let phone;
  let projectId;

  beforeEach(async () => {
    ({ team } = await createTestTeam());
    ({ id: projectId } = await createProject(team.admin));
    phone = await startPhone({ server: team.member.server });
    const { database, files } = phone.runtime.services;
    const connection = await database.openDatabase(getAccountPaths(team.member).databaseName);
    await connection.execAsync(MIGRATIONS.slice(0, schemaVersion).join(';'));
    await connection.execAsync(`PRAGMA user_version = ${schemaVersion}`);
    await connection.execAsync(
      readRowsSql(schemaVersion, { teamId: team.id, projectId, captureId }),
    );
    await connection.closeAsync();
    const uri = await phone.controls.writeCameraFile({ content: 'photo' });
    await files.moveFile(uri, 'photo.jpg');
  });

  it('shows its unsent photo offline', async () => {
    phone.controls.setConnectionType('none');

    await completeSignIn(phone.runtime, team.member);

    expect(await phone.runQuery(listCaptures, { projectId })).toMatchObject([{ id: captureId }]);
  });

  it('sends its unsent photo', async () => {
    await completeSignIn(phone.runtime, team.member);
    await phone.finishSync();

    const capture = await team.admin.api.get(`/captures/${captureId}`);
    expect(capture).toMatchObject({ uploadState: 'uploaded', isInternal: true });
  });

  it('sends its unsent edit', async () => {
    await completeSignIn(phone.runtime, team.member);
    await phone.finishSync();

    expect(await team.admin.api.get(`/projects/${projectId}`)).toMatchObject({ name: 'Gutters' });
  });
});

it('leaves the database as it was when a migration fails', async () => {
  const { phone, projectId } = await startMemberPhone();
  await phone.takePhoto({ projectId });
  const migrations = [...MIGRATIONS, 'DELETE FROM captures; DROP TABLE missing'];

  await expect(migrateDatabase(phone.session.database, migrations)).rejects.toMatchObject({
    message: 'no such table: missing',
  });

  expect(await phone.runQuery(listCaptures)).toHaveLength(1);
});
