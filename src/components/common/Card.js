import {View} from 'react-native';
import {createStyles} from '~context/ThemeContext';
import {radii, shadows, spacing} from '~theme';
import {Touchable} from './Touchable';

export const Card = ({style, ...containerProps}) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
};

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
