import fs from 'node:fs';

const getFileUrl = (phone, path) => new URL(phone.runtime.services.files.getUri(path));

export const hasFile = (phone, path) => fs.existsSync(getFileUrl(phone, path));

export const listFileNames = (phone, directory) =>
  hasFile(phone, directory) ? fs.readdirSync(getFileUrl(phone, directory)) : [];
