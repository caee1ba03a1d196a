import {Pressable, StyleSheet} from 'react-native';
import {opacities, sizes} from '~theme';

/** A `Pressable` with the button role, the minimum touch target and press feedback. */
export const Touchable = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
});
