import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {useBackgroundListener} from '~hooks/useAppStateListener';
import {useMediaSource} from '~hooks/useMediaSource';
import {selectIsActivePlayer, startPlayback, stopPlayback} from '~redux/mediaSlice';
import {showToast} from '~redux/toastSlice';
import {formatDuration} from '~translations';

/**
 * The state and controls of one voice note. The caller renders `audioElement`. Only the active
 * player has one, so starting a note stops the previous one.
 */
export const useVoicePlayback = voice => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {AudioPlayer} = usePlatform();
  const source = useMediaSource(voice);
  const playerId = useId();
  const playerRef = useRef(null);
  const isScreenFocused = useIsFocused();
  const isActive = useSelector(state => selectIsActivePlayer(state, playerId));
  const [isPaused, setIsPaused] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const isPlaying = isActive && !isPaused;

  useEffect(() => {
    if (isActive && !isScreenFocused) {
      dispatch(stopPlayback());
    }
  }, [dispatch, isActive, isScreenFocused]);

  // The native player pauses when the app leaves the foreground.
  useBackgroundListener(() => setIsPaused(true));

  const togglePlayback = () => {
    setIsPaused(isPlaying);
    if (!isActive) {
      setPositionSeconds(0);
      dispatch(startPlayback(playerId));
    }
  };

  const seekToFraction = fraction => {
    setPositionSeconds(fraction * voice.durationSeconds);
    playerRef.current?.seekTo(fraction * voice.durationSeconds);
  };

  const reportFailure = () => {
    dispatch(stopPlayback());
    dispatch(showToast({title: t('media.playbackFailed'), icon: 'alert-outline', tone: 'danger'}));
  };

  return {
    icon: isPlaying ? 'pause' : 'play',
    buttonLabel: isPlaying ? t('media.pauseVoice') : t('media.playVoice'),
    timeLabel: formatDuration(isActive ? positionSeconds : voice.durationSeconds),
    fraction: isActive ? positionSeconds / voice.durationSeconds : 0,
    togglePlayback,
    seekToFraction,
    audioElement: isActive && (
      <AudioPlayer
        ref={playerRef}
        {...source}
        isPaused={isPaused}
        onProgress={setPositionSeconds}
        onEnd={() => dispatch(stopPlayback())}
        onError={reportFailure}
      />
    ),
  };
};
