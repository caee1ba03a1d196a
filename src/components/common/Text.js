import {Platform, Text as NativeText} from 'react-native';
import {useColors} from '~context/ThemeContext';
import {ARABIC_LINE_HEIGHT_RATIO, fontFamilies, MAX_FONT_SCALE, textVariants} from '~theme';
import {getLanguageDirection} from '~translations';
import {hasArabicScript} from '~utils/text';

// Android aligns text to the layout's start by default. iOS does so only for `left`, which it mirrors.
const START_ALIGNMENT = Platform.select({ios: 'left'});

/**
 * Renders one string in the font of its script. `color` is a palette key.
 *
 * @param {{variant?: keyof textVariants, weight?: keyof fontFamilies.latin, color?: string}} props
 */
export const Text = ({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  direction = getLanguageDirection(),
  isCentered = false,
  style,
  children,
  ...textProps
}) => {
  const colors = useColors();
  const {fontSize, lineHeight} = textVariants[variant];
  const isArabicScript = hasArabicScript(children);

  const textStyle = {
    color: colors[color],
    fontFamily: fontFamilies[isArabicScript ? 'arabic' : 'latin'][weight],
    fontSize,
    lineHeight: isArabicScript ? Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
    textAlign: isCentered ? 'center' : START_ALIGNMENT,
    writingDirection: direction,
  };

  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps}>
      {children}
    </NativeText>
  );
};
