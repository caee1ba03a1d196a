import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet} from 'react-native';
import {useColors} from '~context/ThemeContext';
import {sizes} from '~theme';
import {getLanguageDirection} from '~translations';

const DIRECTIONAL_ICONS = ['arrow-left', 'chevron-right', 'logout', 'text'];

export const Icon = ({name, size = sizes.icon, color = 'text'}) => {
  const colors = useColors();
  const isMirrored = DIRECTIONAL_ICONS.includes(name) && getLanguageDirection() === 'rtl';

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
