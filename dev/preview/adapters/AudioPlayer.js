import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {useLocalMediaUri} from './useLocalMediaUri';

/** @param {import('~context/platformTypes').AudioPlayerProps} props */
export const AudioPlayer = ({ref, uri, headers, isPaused, onProgress, onEnd, onError}) => {
  const audioRef = useRef(null);
  const localUri = useLocalMediaUri({uri, headers, onError});

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => {
      audioRef.current.currentTime = positionSeconds;
    },
  }));

  const handlePlayError = useEffectEvent(error => {
    // `play` rejects with an AbortError when the player pauses or unmounts before playback starts.
    if (error.name !== 'AbortError') {
      onError(error);
    }
  });

  useEffect(() => {
    if (localUri && !isPaused) {
      audioRef.current.play().catch(error => handlePlayError(error));
    } else {
      audioRef.current.pause();
    }
  }, [localUri, isPaused]);

  return (
    <audio
      ref={audioRef}
      src={localUri}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={() => onEnd()}
    />
  );
};
