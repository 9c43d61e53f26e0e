import { installNativeModule } from '../../support/installNativeModule';

const { SharedObject } = globalThis.expo;
let recorder, player;

class AudioRecorder extends SharedObject {
  constructor(options) {
    super();
    recorder = Object.assign(this, { options, durationMillis: 0 });
  }
  async prepareToRecordAsync() {
    this.uri = 'file:///cache/recording.m4a';
  }
  record() {
    this.durationMillis = 2500;
  }
  async stop() {
    this.durationMillis = 0;
  }
  getStatus() {
    return { durationMillis: this.durationMillis, metering: -25 };
  }
  release() {}
}

class AudioPlayer extends SharedObject {
  constructor(source) {
    super();
    player = Object.assign(this, { source, seekTo: jest.fn() });
  }
  play() {}
  pause() {}
}

const audioModule = installNativeModule('ExpoAudio', {
  AudioPlayer,
  AudioRecorder,
  setAudioModeAsync: jest.fn(),
});
const { audio } = require('../../../tools/device/audio');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('records mono AAC', async () => {
  await audio.startRecording();

  expect(recorder.options).toMatchObject({
    extension: '.m4a',
    outputFormat: 'aac ',
    numberOfChannels: 1,
  });
});

it('returns the file and the duration from before the stop', async () => {
  const recording = await audio.startRecording();

  expect(await recording.stopRecording()).toEqual({
    uri: 'file:///cache/recording.m4a',
    durationS: 2.5,
  });
});

it('rejects when Android stops without a valid file', async () => {
  const recording = await audio.startRecording();
  recorder.stop = async () => ({ canRecord: false, isRecording: false, durationMillis: 20 });

  await expect(recording.stopRecording()).rejects.toThrow('status without "url"');
});

it('reports the input level from 0 to 1', async () => {
  const onLevel = jest.fn();
  await audio.startRecording({ onLevel });

  jest.advanceTimersToNextTimer();

  expect(onLevel).toHaveBeenCalledWith(0.5);
});

it('passes the request headers to the player', () => {
  const source = { uri: 'https://api.example.test/file', headers: { Authorization: 'Bearer a' } };

  audio.createPlayer(source, jest.fn());

  expect(player.source).toMatchObject(source);
});

it('rewinds when playback finishes', () => {
  audio.createPlayer({ uri: 'file:///caption.m4a' }, jest.fn());

  player.emit('playbackStatusUpdate', { didJustFinish: true, currentTime: 3, duration: 3 });

  expect(player.seekTo).toHaveBeenCalledWith(0);
});

it('keeps recording allowed when a caption plays during a recording', async () => {
  await audio.startRecording();

  audio.createPlayer({ uri: 'file:///caption.m4a' }, jest.fn()).play();

  expect(audioModule.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true }),
  );
});
