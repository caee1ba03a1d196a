import {useTranslation} from 'react-i18next';
import {OtpInput} from 'react-native-otp-entry';
import {createStyles, useColors} from '~context/ThemeContext';
import {fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing, textVariants} from '~theme';
import {getLanguageDirection} from '~translations';
import {extractDigits} from '~utils/text';

export const CODE_LENGTH = 6;

export const CodeInput = ({inputRef, onChange, onFilled}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  const textInputProps = {
    'aria-label': t('signIn.code'),
    // The library would reject Arabic digits, and truncate a pasted "123 456" before parsing it.
    maxLength: undefined,
    onChangeText: text => inputRef.current.setValue(extractDigits(text)),
    caretHidden: true,
    style: styles.input,
  };

  return (
    <OtpInput
      ref={inputRef}
      hideStick
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={textInputProps}
      textProps={{maxFontSizeMultiplier: MAX_FONT_SCALE}}
      theme={{
        // The cells run left to right in every language.
        containerStyle: [styles.cells, getLanguageDirection() === 'rtl' && styles.reversedCells],
        pinCodeContainerStyle: styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
};

const useStyles = createStyles(colors => ({
  // TalkBack skips a view with an opacity of 0, which is the library's value on Android.
  input: {color: 'transparent', opacity: 0.02},
  cells: {gap: spacing.sm},
  reversedCells: {flexDirection: 'row-reverse'},
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    flex: 1,
    height: sizes.control + spacing.sm,
  },
  focusedCell: {borderWidth: 2},
  digit: {
    color: colors.text,
    fontFamily: fontFamilies.latin.bold,
    fontSize: textVariants.title.fontSize,
    lineHeight: textVariants.title.lineHeight,
  },
}));
