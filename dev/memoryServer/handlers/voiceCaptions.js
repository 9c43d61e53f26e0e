import { buildFileResponse, receiveFile } from '../files';
import { buildCreatedResponse, HttpError } from '../responses';

const findCapture = (team, voiceCaptionId) =>
  team
    .listEntities('capture')
    .find(({ voiceCaptions }) => voiceCaptions.some(({ id }) => id === voiceCaptionId));

const serializeVoiceCaption = (team, id) => {
  const capture = findCapture(team, id);
  if (!capture) {
    throw new HttpError(404, 'not_found', `Team ${team.id} has no voice caption ${id}`);
  }
  return {
    ...capture.voiceCaptions.find((voiceCaption) => voiceCaption.id === id),
    captureId: capture.id,
    receivedBytes: team.files.get(id)?.length ?? 0,
    version: capture.version,
  };
};

const updateVoiceCaption = (team, id, fields) => {
  const capture = findCapture(team, id);
  team.updateEntity('capture', capture.id, {
    voiceCaptions: capture.voiceCaptions.map((voiceCaption) =>
      voiceCaption.id === id ? { ...voiceCaption, ...fields } : voiceCaption,
    ),
  });
};

export const createVoiceCaption = ({ team, user, body: { captureId, ...fields } }) => {
  if (findCapture(team, fields.id)) {
    return serializeVoiceCaption(team, fields.id);
  }
  const voiceCaption = {
    authorId: user.id,
    durationS: null,
    uploadState: 'pending',
    transcribeState: 'pending',
    failureReason: null,
    text: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  const { voiceCaptions } = team.getEntity('capture', captureId);
  team.updateEntity('capture', captureId, { voiceCaptions: [...voiceCaptions, voiceCaption] });
  return buildCreatedResponse(serializeVoiceCaption(team, fields.id));
};

export const getVoiceCaption = ({ team, params }) =>
  serializeVoiceCaption(team, params.voiceCaptionId);

export const deleteVoiceCaption = ({ team, params }) => {
  const capture = findCapture(team, params.voiceCaptionId);
  if (capture) {
    const voiceCaptions = capture.voiceCaptions.filter(({ id }) => id !== params.voiceCaptionId);
    team.updateEntity('capture', capture.id, { voiceCaptions });
  }
};

/** This server has no speech engine, so it answers like a server whose model is not installed. */
export const uploadVoiceCaptionFile = (context) => {
  const { team, params } = context;
  const acknowledgement = receiveFile(context, serializeVoiceCaption(team, params.voiceCaptionId));
  const { uploadState } = acknowledgement;
  updateVoiceCaption(team, params.voiceCaptionId, {
    uploadState,
    ...(uploadState === 'uploaded' && {
      transcribeState: 'failed',
      failureReason: 'model_missing',
    }),
  });
  return acknowledgement;
};

export const downloadVoiceCaptionFile = ({ team, params }) =>
  buildFileResponse(team, params.voiceCaptionId, 'audio/mp4');

export const retryVoiceCaption = ({ team, params }) =>
  team.getEntity('capture', serializeVoiceCaption(team, params.voiceCaptionId).captureId);
