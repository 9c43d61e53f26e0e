import { getE2eSettings, getLoopbackUrl } from '../../dev/stack/settings';

const { ports } = getE2eSettings();

export const PREVIEW_URL = getLoopbackUrl(ports.preview);

const listMessages = async (to) => {
  const response = await fetch(`${PREVIEW_URL}/preview/inbox?${new URLSearchParams({ to })}`);
  return response.json();
};

export const djangoServer = { apiUrl: getLoopbackUrl(ports.api), inbox: { listMessages } };
