import {View} from 'react-native';
import {createStyles} from '~context/ThemeContext';
import {spacing} from '~theme';

/** `gap` is a spacing key. `isFlexible` fills the parent's free space. */
export const Row = ({gap = 'sm', isSpread, isWrapping, isFlexible, style, ...viewProps}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        {gap: spacing[gap]},
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
};

export const Column = ({gap, isFlexible, style, ...viewProps}) => {
  const styles = useStyles();
  return (
    <View style={[{gap: spacing[gap]}, isFlexible && styles.flexible, style]} {...viewProps} />
  );
};

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = createStyles(colors => ({
  row: {alignItems: 'center', flexDirection: 'row', maxWidth: '100%'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1},
  divider: {backgroundColor: colors.border, height: 1},
}));
