import {ActivityIndicator} from 'react-native';
import {createStyles, useColors} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  accent: 'onAccent',
  primary: 'onPrimary',
  outline: 'text',
  danger: 'danger',
  link: 'accentText',
};

/** @param {{variant?: keyof LABEL_COLORS}} props */
export const Button = ({
  label,
  icon,
  variant = 'accent',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[
        styles.button,
        !isCompact && styles.regular,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} color={labelColor} />}
      <Text
        isCentered
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={labelColor}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: {minHeight: sizes.control},
  accent: {backgroundColor: colors.accent},
  primary: {backgroundColor: colors.primary},
  outline: {backgroundColor: colors.surface, borderColor: colors.inputBorder, borderWidth: 1},
  danger: {backgroundColor: colors.dangerTint},
  link: {paddingHorizontal: 0},
  disabled: {backgroundColor: colors.surfaceTint},
  label: {flexShrink: 1},
}));
