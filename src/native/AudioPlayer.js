import {useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import VideoPlayer from 'react-native-video-player';

/**
 * The library has no audio mode and always draws its controls, so the player is mounted invisibly.
 *
 * @param {import('~context/platformTypes').AudioPlayerProps} props
 */
export const AudioPlayer = ({ref, uri, headers, isPaused, onProgress, onEnd, onError}) => {
  const playerRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => playerRef.current.seek(positionSeconds),
  }));

  // The library copies each native pause into its own state, which only `resume` resets.
  useEffect(() => {
    if (!isPaused) {
      playerRef.current.resume();
    }
  }, [isPaused]);

  // Android reports buffering, including the buffering after a seek, as a native pause.
  const resumeAfterBuffering = ({isBuffering}) => {
    if (!isBuffering && !isPaused) {
      playerRef.current.resume();
    }
  };

  const reportError = ({error}) => {
    const description = error.errorString ?? error.localizedDescription;
    onError(new Error(`Audio playback failed: ${description}`, {cause: error}));
  };

  return (
    <View aria-hidden style={styles.hidden}>
      <VideoPlayer
        ref={playerRef}
        source={{uri, headers}}
        autoplay
        paused={isPaused}
        ignoreSilentSwitch="ignore"
        onBuffer={resumeAfterBuffering}
        onProgress={({currentTime}) => onProgress(currentTime)}
        onEnd={onEnd}
        onError={reportError}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
