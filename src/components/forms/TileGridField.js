import {View} from 'react-native';
import {Icon, Text, Touchable} from '~components/common';
import {createStyles} from '~context/ThemeContext';
import {useIsNarrowLayout} from '~hooks/useIsNarrowLayout';
import {radii, sizes, spacing} from '~theme';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

/**
 * A required choice among icon tiles. The value is one key of `icons` or, with `isMultiple`, an array
 * of keys.
 */
export const TileGridField = ({name, icons, getLabel, isMultiple = false, requiredMessage}) => {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const {value, onChange, errorMessage, frameRef} = useField({
    name,
    validate: selection => (selection?.length ? undefined : requiredMessage),
  });
  const selectedKeys = isMultiple ? value : [value];

  const selectTile = key => {
    if (!isMultiple) {
      onChange(key);
    } else if (value.includes(key)) {
      onChange(value.filter(selectedKey => selectedKey !== key));
    } else {
      onChange([...value, key]);
    }
  };

  return (
    <FieldFrame ref={frameRef} errorMessage={errorMessage}>
      <View style={styles.grid}>
        {Object.entries(icons).map(([key, icon]) => {
          const isSelected = selectedKeys.includes(key);
          return (
            <View key={key} style={[styles.cell, isNarrowLayout && styles.wideCell]}>
              <Touchable
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-checked={isSelected}
                aria-label={getLabel(key)}
                onPress={() => selectTile(key)}
                style={[
                  styles.tile,
                  errorMessage && styles.invalidTile,
                  isSelected && styles.selectedTile,
                ]}>
                <Icon name={icon} size={sizes.iconLarge} color={isSelected ? 'accent' : 'text'} />
                <Text
                  isCentered
                  variant="badge"
                  weight="medium"
                  color={isSelected ? 'onBrand' : 'text'}>
                  {getLabel(key)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const TILE_HEIGHT = 72;

const useStyles = createStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs, width: '33.33%'},
  wideCell: {width: '50%'},
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    flexGrow: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    minHeight: TILE_HEIGHT,
    padding: spacing.xs,
  },
  invalidTile: {borderColor: colors.danger},
  selectedTile: {backgroundColor: colors.brand, borderColor: colors.primary},
}));
