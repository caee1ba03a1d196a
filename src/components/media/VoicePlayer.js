import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {IconButton, ProgressBar, Row, Text} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {getLanguageDirection} from '~translations';
import {useVoicePlayback} from './useVoicePlayback';

/** @param {{voice: import('~utils/attachments').Attachment}} props */
export const VoicePlayer = ({voice}) => {
  const styles = useStyles();
  const playback = useVoicePlayback(voice);
  const [trackWidth, setTrackWidth] = useState(0);

  const seekToTouch = event => {
    const fractionFromLeft = event.nativeEvent.locationX / trackWidth;
    const isRightToLeft = getLanguageDirection() === 'rtl';
    playback.seekToFraction(isRightToLeft ? 1 - fractionFromLeft : fractionFromLeft);
  };

  return (
    <View>
      <Row gap="md" style={styles.player}>
        <IconButton
          variant="primary"
          icon={playback.icon}
          label={playback.buttonLabel}
          onPress={playback.togglePlayback}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          onPressIn={seekToTouch}
          style={styles.track}>
          <ProgressBar fraction={playback.fraction} />
        </Pressable>
        <Text variant="label" style={styles.time}>
          {playback.timeLabel}
        </Text>
      </Row>
      {playback.audioElement}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  player: {backgroundColor: colors.surfaceTint, borderRadius: radii.round, padding: spacing.xs},
  track: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
  time: {minWidth: sizes.touchTarget},
}));
