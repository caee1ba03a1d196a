import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {MAX_VOICE_DURATION_SECONDS} from '~config/limits';
import {usePlatform} from '~context/PlatformContext';
import {useBackgroundListener} from '~hooks/useAppStateListener';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {usePermission} from '~hooks/usePermission';
import {flushDrafts} from '~redux/draftsSlice';
import {stopPlayback} from '~redux/mediaSlice';
import {assignErrorCode} from '~utils/AppError';

const LEVEL_HISTORY_LENGTH = 32;
const INITIAL_PROGRESS = {elapsedSeconds: 0, levels: Array(LEVEL_HISTORY_LENGTH).fill(0)};

/** Records one voice note and passes its attachment to `onRecorded`. */
export const useVoiceRecording = onRecorded => {
  const dispatch = useDispatch();
  const {draftFiles, voiceRecorder} = usePlatform();
  const {isDenied, requestPermission} = usePermission('microphone');
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const isMountedRef = useRef(false);

  const trackProgress = ({elapsedMs, level}) =>
    setProgress(({levels}) => ({
      elapsedSeconds: elapsedMs / 1000,
      levels: [...levels.slice(1), level],
    }));

  const startRecording = async () => {
    // On iOS a mounted player holds the audio session in playback mode.
    dispatch(stopPlayback());
    if (!(await requestPermission())) {
      return;
    }
    setProgress(INITIAL_PROGRESS);
    await voiceRecorder.startRecording(trackProgress);
    if (isMountedRef.current) {
      setIsRecording(true);
    } else {
      await voiceRecorder.stopRecording();
    }
  };

  const saveRecording = async () => {
    setIsRecording(false);
    const {uri, durationSeconds} = await voiceRecorder.stopRecording();
    const fileName = `${nanoid()}.m4a`;
    await draftFiles.saveFile(uri, fileName);
    onRecorded({fileName, durationSeconds: Math.max(Math.round(durationSeconds), 1)});
    await dispatch(flushDrafts());
  };

  // Starting and saving share one action, so they cannot overlap and have a single `error`.
  const {runAction, error} = useAsyncAction(runStep =>
    assignErrorCode(runStep(), 'recording_failed'),
  );

  const stopRecording = () => {
    if (isRecording) {
      runAction(saveRecording);
    }
  };
  const stopFromEffect = useEffectEvent(stopRecording);

  useBackgroundListener(stopRecording);

  const hasReachedLimit = progress.elapsedSeconds >= MAX_VOICE_DURATION_SECONDS;
  useEffect(() => {
    if (hasReachedLimit) {
      stopFromEffect();
    }
  }, [hasReachedLimit]);

  // Releases the microphone on unmount.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      stopFromEffect();
    };
  }, []);

  return {
    isDenied,
    isRecording,
    progress,
    error,
    startRecording: () => {
      Keyboard.dismiss();
      runAction(startRecording);
    },
    stopRecording,
  };
};
