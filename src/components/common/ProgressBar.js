import {View} from 'react-native';
import {createStyles, useColors} from '~context/ThemeContext';
import {radii, sizes} from '~theme';
import {clampNumber} from '~utils/numbers';

export const ProgressBar = ({fraction, color = 'primary'}) => {
  const styles = useStyles();
  const colors = useColors();
  const width = `${clampNumber(fraction, 0, 1) * 100}%`;

  return (
    <View style={styles.track}>
      <View style={[styles.fill, {backgroundColor: colors[color], width}]} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  track: {
    backgroundColor: colors.track,
    borderRadius: radii.round,
    height: sizes.progressTrack,
    pointerEvents: 'none',
  },
  fill: {borderRadius: radii.round, height: '100%'},
}));
