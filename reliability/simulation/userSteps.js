import {
  deleteCaptures,
  moveCaptures,
  restoreCaptures,
  updateCapture,
} from '../../tools/actions/editCaptures';
import { addComment } from '../../tools/actions/editComments';
import { createProject, updateProject } from '../../tools/actions/editProjects';
import { addTagToCaptures } from '../../tools/actions/editTags';
import { freeUploadedFiles } from '../../tools/actions/manageStorage';
import { retryUploads, sendQueuedUploadsOnCellular } from '../../tools/actions/manageUploads';
import { saveCapture } from '../../tools/actions/saveCapture';
import { fetchTrash } from '../../tools/api/trash';
import { listLocallyDeletedCaptures } from '../../tools/database/deletedCaptures';
import { listEntities } from '../../tools/database/entities';
import { searchHeldCaptures } from '../../tools/database/library';
import { listUnsentUploads } from '../../tools/database/uploadQueue';
import { computeFileSha256, computeSha256 } from '../support/media';

// Steps work on the latest few records, so that phones often touch the same one.
const RECENT_RECORD_COUNT = 5;
const MULTI_CHUNK_SIZE_BYTES = 600_000;

/** Ids are time-ordered, so the same choice picks the same record in each replay. */
export const pickRecent = (records, choice) => {
  const newestFirst = [...records].sort((a, b) => b.id.localeCompare(a.id));
  return newestFirst[choice % Math.min(records.length, RECENT_RECORD_COUNT)];
};

const pickProject = async (phone, choice) =>
  pickRecent(await phone.runQuery(listEntities, { entityType: 'project' }), choice);

const commitText = async ({ history }, entityId, commitEdit) => {
  const text = history.createEditText();
  await commitEdit(text);
  history.committedTexts.set(text, entityId);
};

const takePhoto = async ({ world, phone, session, choice, variant }) => {
  const project = await pickProject(phone, choice);
  const projectId = project?.id ?? (await createProject(session, { name: '12 Oak St' }));
  const content = await world.createPhoto(variant % 20 === 0 ? MULTI_CHUNK_SIZE_BYTES : undefined);
  const shot = {
    stepIndex: world.stepIndex,
    userId: session.userId,
    isInternal: variant % 3 === 0,
    isPromised: false,
  };
  world.history.shots.set(computeSha256(content), shot);

  // From the moment the camera has written it, a shot is promised unless the user sees an error.
  const createFile = async () => {
    const uri = await session.services.writeCameraFile(content);
    shot.isPromised = true;
    return { uri };
  };
  await saveCapture(session, { projectId, isInternal: shot.isInternal, createFile }).catch(
    (error) => {
      shot.isPromised = false;
      throw error;
    },
  );
};

const withCapture = (runStep) => async (step) => {
  const capture = pickRecent(await step.phone.runQuery(searchHeldCaptures), step.choice);
  if (capture) await runStep({ ...step, capture, captureId: capture.id, captureIds: [capture.id] });
};

const moveCapture = async ({ phone, session, captureIds, variant }) => {
  const project = await pickProject(phone, variant);
  if (project) await moveCaptures(session, { captureIds, projectId: project.id });
};

const moveRefusedUpload = async (step) => {
  const uploads = await step.phone.runQuery(listUnsentUploads);
  const upload = uploads.find(({ refusalCode }) => refusalCode);
  if (upload) await moveCapture({ ...step, captureIds: [upload.id] });
};

const restoreCapture = async ({ session, choice }, deletedCaptures) => {
  const capture = pickRecent(deletedCaptures, choice);
  if (capture) await restoreCaptures(session, { captures: [{ ...capture, deletedAt: null }] });
};

/** [weight, step] by name. Each step calls the action that the screen calls. */
export const USER_STEPS = {
  takePhoto: [16, takePhoto],
  receiveSignal: [8, ({ session }) => session.sync.pullChanges()],
  createProject: [2, ({ session }) => createProject(session, { name: '9 Elm Ave' })],
  editProject: [
    1,
    async ({ world, phone, session, choice }) => {
      const projectId = (await pickProject(phone, choice))?.id;
      if (!projectId) return;
      await commitText(world, projectId, (notes) =>
        updateProject(session, { projectId, fields: { notes } }),
      );
    },
  ],
  editCaption: [
    3,
    withCapture(({ world, session, captureId }) =>
      commitText(world, captureId, (caption) =>
        updateCapture(session, { captureId, fields: { caption } }),
      ),
    ),
  ],
  addComment: [
    2,
    withCapture(({ world, session, captureId }) =>
      commitText(world, captureId, (text) => addComment(session, { captureId, text })),
    ),
  ],
  addTag: [
    1,
    withCapture(({ session, captureIds, variant }) =>
      addTagToCaptures(session, { captureIds, name: `tag ${variant % 3}` }),
    ),
  ],
  moveCapture: [5, withCapture(moveCapture)],
  deleteCapture: [
    4,
    withCapture(({ world, session, capture, captureIds }) => {
      world.history.deletedIds.add(capture.id);
      world.history.deletedSha256s.add(
        capture.sha256 || computeFileSha256(session, capture.originalPath),
      );
      return deleteCaptures(session, { captureIds });
    }),
  ],
  undoDeletion: [
    2,
    async (step) => restoreCapture(step, await step.phone.runQuery(listLocallyDeletedCaptures)),
  ],
  restoreFromTrash: [
    2,
    async (step) => restoreCapture(step, (await fetchTrash(step.session.client, {})).results),
  ],
  retryUploads: [
    2,
    async ({ phone, session }) =>
      retryUploads(session, { uploads: await phone.runQuery(listUnsentUploads) }),
  ],
  moveRefusedUpload: [1, moveRefusedUpload],
  sendOnCellular: [
    1,
    async ({ phone, session }) => {
      const uploads = await phone.runQuery(listUnsentUploads);
      uploads.forEach(({ id }) => phone.cellularAllowedIds.add(id));
      await sendQueuedUploadsOnCellular(session);
    },
  ],
  freeStorage: [1, ({ session }) => freeUploadedFiles(session)],
};
