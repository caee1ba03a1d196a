import {StyleSheet, View} from 'react-native';
import {useColors} from '~context/ThemeContext';
import {radii, sizes, tones} from '~theme';
import {Icon} from './Icon';

export const IconTile = ({icon, tone = 'neutral'}) => {
  const colors = useColors();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={sizes.iconLarge} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
