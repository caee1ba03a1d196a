import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '~context/ThemeContext';

export const BrandMark = ({size}) => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.accent} />
      <Path
        d="M10.5 21.5 24 10.5l13.5 11M16 24v13.5M32 24v13.5M16 30h16"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
