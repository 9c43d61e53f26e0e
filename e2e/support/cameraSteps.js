import { expect } from './fixtures';

const HOUR_MS = 3_600_000;

export const getProjectChip = (phone) => phone.page.getByRole('button', { name: /^Project: / });

export const getQueueBadge = (phone, count) => phone.getButton(phone.t('camera.queue', { count }));

/** Shoots on the Camera tab of a phone that is not uploading, and waits until each shot is saved. */
export const takeQueuedPhotos = async (phone, count) => {
  for (let shotCount = 1; shotCount <= count; shotCount += 1) {
    await phone.getButton(phone.t('camera.takePhoto')).click();
    await expect(getQueueBadge(phone, shotCount)).toBeVisible();
  }
};

export const recordVideo = async (phone) => {
  await phone.page.getByRole('radio', { name: 'Video' }).click();
  await phone.getButton('Start recording').click();
  await expect(phone.page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await phone.getButton('Stop recording').click();
};

export const holdMicrophone = async (phone) => {
  await expect(phone.getButton('Record a voice caption')).toBeEnabled();
  await phone.getButton('Record a voice caption').hover();
  await phone.page.mouse.down();
  await expect(phone.page.getByRole('timer')).toHaveText(/0:0[1-9]/);
};

export const recordVoiceCaption = async (phone) => {
  await holdMicrophone(phone);
  await phone.page.mouse.up();
  await expect(phone.getButton('Last shot, with a caption')).toBeVisible();
};

/** Advances the phone's clock past one back-off after another, until `locator` is visible. */
export const skipBackOffsUntil = async (phone, locator) => {
  let hourCount = 0;
  await expect(async () => {
    hourCount += 1;
    await phone.page.clock.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await expect(locator).toBeVisible({ timeout: 2_000 });
  }).toPass();
};

/** Resolves to a project's uploaded captures, oldest first, once the server has exactly `count`. */
export const waitForUploadedCaptures = async (account, { projectId, count }) => {
  const listUploadedCaptures = async () => {
    const { changes } = await account.api.get(`/sync?projectId=${projectId}`);
    return changes
      .filter(
        ({ entityType, entity }) => entityType === 'capture' && entity?.uploadState === 'uploaded',
      )
      .map(({ entity }) => entity)
      .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
  };
  await expect.poll(listUploadedCaptures).toHaveLength(count);
  return listUploadedCaptures();
};
