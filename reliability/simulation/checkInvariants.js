import assert from 'node:assert/strict';

import { retryRefusedCreate, retryUploads } from '../../tools/actions/manageUploads';
import { listEntities } from '../../tools/database/entities';
import { searchHeldCaptures } from '../../tools/database/library';
import { listRefusedCreates, listTeamEntries } from '../../tools/database/outbox';
import { listHeldTeamIds } from '../../tools/database/syncScopes';
import { listUnsentUploads } from '../../tools/database/uploadQueue';
import { MAX_ATTEMPT_COUNT } from '../../tools/domain/retryPolicy';
import { computeFileSha256, computeSha256 } from '../support/media';
import { setRole } from './faultSteps';
import { visitAccounts, waitForSync } from './settlePhones';

// The refusals that the injected faults justify. Any other is the app's own doing.
const EXPECTED_REFUSAL_CODES = ['project_deleted', 'permission_denied'];
const PROJECT_FIELDS = ['version', 'name', 'notes'];
const CAPTURE_FIELDS = ['version', 'projectId', 'caption', 'isInternal', 'tagIds', 'comments'];

const fetchList = async ({ api }, route) => {
  let page = await api.get(route);
  const results = [...page.results];
  while (page.nextCursor) {
    page = await api.get(`${route}?cursor=${encodeURIComponent(page.nextCursor)}`);
    results.push(...page.results);
  }
  return results;
};

const fetchTeamLists = async ({ admin, outsider }, route) => ({
  [admin.teamId]: await fetchList(admin, route),
  [outsider.teamId]: await fetchList(outsider, route),
});

const checkUnsentFiles = async (phone, account) => {
  for (const upload of await phone.runQuery(listUnsentUploads)) {
    const { id, path, refusalCode, failureCount } = upload;
    assert.ok(
      EXPECTED_REFUSAL_CODES.includes(refusalCode) || failureCount >= MAX_ATTEMPT_COUNT,
      `Upload ${id} is unsent without a true reason: refusalCode is ${refusalCode}`,
    );
    const shot = phone.world.history.shots.get(computeFileSha256(phone.session, path));
    assert.equal(shot?.userId, account.id, `Upload ${id} is not a shot of its account`);
  }
};

const checkAgreement = async (phone, account, { projects, captures }) => {
  // A row with an edit that waits behind a refused create differs from the server on purpose.
  const editedIds = (await phone.runQuery(listTeamEntries)).map(({ entityId }) => entityId);
  const indexFields = (entities, fields) =>
    Object.fromEntries(
      entities
        .filter(({ id }) => !editedIds.includes(id))
        .map((entity) => [entity.id, fields.map((field) => entity[field])]),
    );
  const heldProjects = await phone.runQuery(listEntities, { entityType: 'project' });
  const heldCaptures = (await phone.runQuery(searchHeldCaptures)).filter(
    ({ isUnsent, uploadState }) => !isUnsent || uploadState === 'uploaded',
  );

  assert.deepEqual(await phone.runQuery(listHeldTeamIds), [account.teamId]);
  assert.deepEqual(
    indexFields(heldProjects, PROJECT_FIELDS),
    indexFields(projects, PROJECT_FIELDS),
  );
  assert.deepEqual(
    indexFields(heldCaptures, CAPTURE_FIELDS),
    indexFields(captures, CAPTURE_FIELDS),
  );
};

const liftRefusals = async (world) => {
  const { api } = world.admin;
  for (const member of world.members) await setRole(world, member, 'member');
  for (const { id } of (await api.get('/trash')).projects) {
    await api.post(`/projects/${id}/restore`);
  }
};

const retryEverything = async (phone) => {
  for (const entry of await phone.runQuery(listRefusedCreates)) {
    await retryRefusedCreate(phone.session, { entry });
  }
  await retryUploads(phone.session, { uploads: await phone.runQuery(listUnsentUploads) });
  await phone.world.scheduler.runAllTasks();
};

const checkQueuesAreEmpty = async (phone) => {
  const { history } = phone.world;
  assert.deepEqual(await phone.runQuery(listUnsentUploads), []);
  // A refused capture that its user then deleted keeps its entries, in case it is restored.
  for (const entry of await phone.runQuery(listTeamEntries)) {
    const json = JSON.stringify(entry);
    assert.ok(history.deletedIds.has(entry.entityId), `Outbox entry is stuck: ${json}`);
  }
};

const checkStoredCapture = async ({ history, accounts }, capture) => {
  const { id, sha256, comments } = capture;
  const shot = history.shots.get(sha256);
  assert.equal(capture.authorId, shot?.userId, `Capture ${id} is not a shot of its author`);
  assert.equal(capture.isInternal, shot.isInternal, `Capture ${id} has the wrong isInternal`);
  assert.equal(new Set(comments.map(({ text }) => text)).size, comments.length);
  const { api } = accounts.find((account) => account.id === shot.userId);
  assert.equal(computeSha256(await api.downloadFile(`/captures/${id}/file`)), sha256);
};

const checkShotsAreStoredOnce = async (world) => {
  const { shots, deletedSha256s } = world.history;
  const captures = Object.values(await fetchTeamLists(world, '/library')).flat();
  for (const capture of captures) await checkStoredCapture(world, capture);
  for (const [sha256, { isPromised, stepIndex }] of shots) {
    const count = captures.filter((capture) => capture.sha256 === sha256).length;
    const minCount = isPromised && !deletedSha256s.has(sha256) ? 1 : 0;
    assert.ok(count >= minCount && count <= 1, `The shot of step ${stepIndex} has ${count} copies`);
  }
};

/** Ends the device and network faults, lets the phones sync, and checks what the product promises. */
export const checkInvariants = async (world) => {
  const { history } = world;
  world.phones.forEach((phone) => phone.clearFaults());
  // A phone whose session was revoked in the last steps signs itself out here.
  for (const phone of world.phones) {
    await phone.launchApp();
    await waitForSync(phone);
  }
  await visitAccounts(world, async (phone, account) => {
    await waitForSync(phone);
    await checkUnsentFiles(phone, account);
  });

  // A save that a full disk kept start-up from finishing is finished by the next start-up.
  world.phones.forEach((phone) => phone.killApp());
  await visitAccounts(world, () => world.scheduler.runAllTasks());
  const projects = await fetchTeamLists(world, '/projects');
  const captures = await fetchTeamLists(world, '/library');
  await visitAccounts(world, async (phone, account) => {
    const { teamId } = account;
    await waitForSync(phone);
    await checkAgreement(phone, account, {
      projects: projects[teamId],
      captures: captures[teamId],
    });
  });

  // With each reason gone, one retry must deliver all that the phones kept.
  await liftRefusals(world);
  await visitAccounts(world, async (phone) => {
    await retryEverything(phone);
    await checkQueuesAreEmpty(phone);
  });
  await checkShotsAreStoredOnce(world);
  const lostTexts = [...history.committedTexts].filter(
    ([text, entityId]) => !history.deliveredTexts.has(text) && !history.deletedIds.has(entityId),
  );
  assert.deepEqual(lostTexts, []);
  assert.deepEqual(history.violations, []);
};
