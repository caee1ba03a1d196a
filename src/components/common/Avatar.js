import {StyleSheet, View} from 'react-native';
import {avatarPalette, radii, sizes} from '~theme';
import {getInitials} from '~utils/text';
import {Icon} from './Icon';
import {Text} from './Text';

const getAvatarColor = userId =>
  avatarPalette[parseInt(userId.slice(-4), 16) % avatarPalette.length];

export const Avatar = ({userId, name, isLarge = false}) => (
  <View
    aria-hidden
    style={[styles.avatar, isLarge && styles.large, {backgroundColor: getAvatarColor(userId)}]}>
    {name ? (
      <Text
        allowFontScaling={false}
        variant={isLarge ? 'title' : 'label'}
        weight="semibold"
        color="onBrand">
        {getInitials(name)}
      </Text>
    ) : (
      <Icon name="account-off-outline" color="onBrand" />
    )}
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  large: {height: sizes.avatarLarge, width: sizes.avatarLarge},
});
