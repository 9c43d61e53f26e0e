import express from 'express';

import { listScenes, VIDEO_PATH } from './sceneFiles';

// The generated files are under .local/, which Express would otherwise refuse to send.
const SEND_OPTIONS = { dotfiles: 'allow' };

/** Supplies what the fake camera sees. */
export const createSceneRouter = () => {
  const scenes = listScenes();
  const router = express.Router();
  router.get('/scenes', (request, response) => {
    const baseUrl = `${request.protocol}://${request.host}${request.baseUrl}`;
    response.json(scenes.map(({ name }, index) => ({ name, url: `${baseUrl}/scenes/${index}` })));
  });
  scenes.forEach(({ filePath }, index) =>
    router.get(`/scenes/${index}`, (request, response) =>
      response.sendFile(filePath, SEND_OPTIONS),
    ),
  );
  router.get('/video.mp4', (request, response) => response.sendFile(VIDEO_PATH, SEND_OPTIONS));
  return router;
};
