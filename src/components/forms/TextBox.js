import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard, TextInput} from 'react-native';
import {Row, Text} from '~components/common';
import {createStyles, useColors} from '~context/ThemeContext';
import {fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing, textVariants} from '~theme';
import {getLanguageDirection} from '~translations';
import {detectDirection, hasArabicScript} from '~utils/text';

/** The bordered input of a field. `field` is the result of `useField`. */
export const TextBox = ({
  field,
  label,
  prefix,
  trailing,
  variant = 'body',
  isCentered,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const scrollToField = useEffectEvent(field.scrollToField);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField());
    return () => subscription.remove();
  }, [isFocused]);

  const handleBlur = () => {
    setIsFocused(false);
    // An error on a field that is still empty would move the control that the user is tapping.
    if (field.value !== '') {
      field.onBlur();
    }
  };

  const visibleText = field.value || (inputProps.placeholder ?? '');
  const {fontSize} = textVariants[variant];
  // A bold placeholder would be mistaken for an entered value.
  const weight = field.value ? textVariants[variant].weight : 'regular';
  // Unlike `Text`, `TextInput` does not mirror its alignment.
  const startSide = getLanguageDirection() === 'rtl' ? 'right' : 'left';
  const textDirection = detectDirection(visibleText);
  const textStyle = {
    fontFamily: fontFamilies[hasArabicScript(visibleText) ? 'arabic' : 'latin'][weight],
    fontSize,
    textAlign: isCentered ? 'center' : startSide,
    writingDirection: textDirection,
    // Android ignores `writingDirection`, and orders text without letters by the layout direction.
    direction: textDirection,
  };

  return (
    <Row
      style={[
        styles.box,
        isCentered && styles.centered,
        trailing && styles.withTrailing,
        isFocused && styles.focused,
        field.errorMessage && styles.invalid,
      ]}>
      {prefix && (
        <Text weight="semibold" color="textSecondary">
          {prefix}
        </Text>
      )}
      <TextInput
        ref={field.inputRef}
        aria-label={label}
        accessibilityHint={field.errorMessage}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, inputProps.multiline && styles.multiline, textStyle]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
  },
  centered: {paddingHorizontal: spacing.xs},
  withTrailing: {paddingEnd: spacing.xxs},
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
  input: {
    color: colors.text,
    flex: 1,
    includeFontPadding: false,
    minHeight: sizes.control - spacing.xxs,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  multiline: {minHeight: 2 * sizes.touchTarget, paddingTop: spacing.md, textAlignVertical: 'top'},
}));
