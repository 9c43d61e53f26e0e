import { summarizeUploads } from '../../../tools/domain/uploadSummary';

const buildUpload = (status, receivedBytes = 0) => ({ status, sizeBytes: 100, receivedBytes });

it('counts only the bytes that the server lacks', () => {
  const uploads = [buildUpload('waitingForWifi', 40), buildUpload('waitingForWifi')];

  expect(summarizeUploads(uploads)).toEqual({
    state: 'waitingForWifi',
    count: 2,
    remainingBytes: 160,
  });
});

it('reports sending while one upload is refused', () => {
  const uploads = [buildUpload('refused'), buildUpload('sending'), buildUpload('queued')];

  expect(summarizeUploads(uploads)).toMatchObject({ state: 'sending', count: 2 });
});

it('adds refused creates to the blocked count', () => {
  expect(summarizeUploads([buildUpload('refused')], 2)).toMatchObject({
    state: 'blocked',
    count: 3,
  });
});

it('excludes refused creates from the waiting count', () => {
  expect(summarizeUploads([buildUpload('offline')], 2)).toMatchObject({
    state: 'offline',
    count: 1,
  });
});
