import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Column} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const MenuRow = ({icon, label, hint, isDestructive = false, onPress}) => (
  <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.row}>
    <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
    <Column isFlexible>
      <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
        {label}
      </Text>
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
    <Icon name="chevron-right" color="textSecondary" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
});
