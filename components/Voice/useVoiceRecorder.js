import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';

import { saveVoiceCaption } from '../../tools/actions/saveVoiceCaption';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useToast } from '../Common/useToast';

// One second under the server's limit of 2 minutes, because stopping takes a moment.
const MAX_DURATION_MS = 119_000;
const HOLD_DELAY_MS = 200;
const MIN_HOLD_DURATION_MS = 600;
const PRESS_RETENTION_OFFSET = 200;
const SILENT_LEVELS = Array(44).fill(0);

/**
 * Records a voice caption for captureId. Spread buttonProps on a Touchable: hold and release, or tap
 * to start and tap to stop. Leaving the screen or reaching the time limit also saves the recording.
 */
export const useVoiceRecorder = (captureId) => {
  const session = useSession();
  const { audio, clock, haptics, keepAwake, permissions } = session.services;
  const { t, language } = useTranslation();
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  const [recording, setRecording] = useState(null);
  // Levels arrive ten times a second, so only the meter subscribes to them.
  const [levelStore] = useState(() => createStore(() => ({ levels: SILENT_LEVELS })));
  const activeRef = useRef(null);

  const showFailure = () => {
    haptics.playError();
    showToast({ tone: 'danger', message: t('camera.voice.failed') });
  };

  const requestMicrophone = async () => {
    if ((await permissions.getStatus('microphone')) === 'granted') return true;
    if ((await permissions.requestPermission('microphone')) === 'granted') {
      // The system prompt has interrupted the press, so the user starts again.
      showToast({ message: t('camera.voice.ready') });
    } else {
      showToast({
        message: t('camera.voice.denied'),
        actionLabel: t('camera.openSettings'),
        onAction: permissions.openSystemSettings,
      });
    }
    return false;
  };

  const openRecorder = async () => {
    if (!(await requestMicrophone())) return null;
    haptics.playImpact();
    return audio.startRecording({
      onLevel: (level) =>
        levelStore.setState(({ levels }) => ({ levels: [...levels.slice(1), level] })),
    });
  };

  const finishRecording = async ({ shouldSave }) => {
    const active = activeRef.current;
    activeRef.current = null;
    setRecording(null);
    const recorder = await active?.recorderPromise;
    if (!recorder) return;
    try {
      const file = await recorder.stopRecording();
      if (!shouldSave) return;
      await saveVoiceCaption(session, { captureId: active.captureId, language, ...file });
      haptics.playSuccess();
    } catch {
      showFailure();
    }
  };

  const saveRecording = () => finishRecording({ shouldSave: true });
  const discardRecording = () => finishRecording({ shouldSave: false });

  const toggleRecording = async ({ isHeld }) => {
    if (activeRef.current) return saveRecording();
    const recorderPromise = openRecorder().catch(showFailure);
    activeRef.current = { captureId, recorderPromise };
    levelStore.setState({ levels: SILENT_LEVELS });
    setRecording({ isHeld, startedAtMs: clock.getNowMs() });
    if (!(await recorderPromise)) await discardRecording();
  };

  const handlePressOut = () => {
    if (!recording?.isHeld) return;
    // A slow tap, as with gloves, is not a hold: the recording continues until the next tap.
    if (clock.getNowMs() - recording.startedAtMs < MIN_HOLD_DURATION_MS) {
      setRecording({ ...recording, isHeld: false });
    } else {
      saveRecording();
    }
  };

  const isRecording = recording !== null;
  const handleInterruption = useEffectEvent(saveRecording);

  useEffect(() => {
    if (!isRecording) return undefined;
    const releaseScreen = keepAwake.keepScreenAwake('voice-caption');
    const cancelTimeout = clock.scheduleCallback(() => handleInterruption(), MAX_DURATION_MS);
    return () => {
      releaseScreen();
      cancelTimeout();
    };
  }, [clock, isRecording, keepAwake]);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    return () => {
      handleInterruption();
    };
  }, [isScreenActive]);

  return {
    isRecording,
    isHeld: recording?.isHeld,
    startedAtMs: recording?.startedAtMs,
    levelStore,
    discardRecording,
    buttonProps: {
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      onPress: () => toggleRecording({ isHeld: false }),
      onLongPress: () => toggleRecording({ isHeld: true }),
      onPressOut: handlePressOut,
    },
  };
};
