import {View} from 'react-native';
import {createStyles} from '~context/ThemeContext';
import {opacities, radii, spacing} from '~theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  header: 'onBrand',
  primary: 'onPrimary',
  tinted: 'primary',
  danger: 'danger',
  plain: 'textSecondary',
};

/** @param {{variant?: keyof ICON_COLORS}} props */
export const IconButton = ({icon, label, variant = 'plain', hasDot, isDisabled, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  button: {alignItems: 'center', borderRadius: radii.round, justifyContent: 'center'},
  header: {borderColor: colors.onBrandBorder, borderWidth: 1},
  primary: {backgroundColor: colors.primary},
  tinted: {backgroundColor: colors.surfaceTint, borderRadius: radii.control},
  danger: {backgroundColor: colors.dangerTint},
  disabled: {opacity: opacities.disabled},
  dot: {
    backgroundColor: colors.accent,
    borderColor: colors.brand,
    borderRadius: radii.round,
    borderWidth: 2,
    end: spacing.sm,
    height: spacing.md,
    position: 'absolute',
    top: spacing.sm,
    width: spacing.md,
  },
}));
