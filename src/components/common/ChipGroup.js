import {createStyles} from '~context/ThemeContext';
import {useIsNarrowLayout} from '~hooks/useIsNarrowLayout';
import {radii, spacing} from '~theme';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A single choice among a few options. A group that shares a row needs `isInline`: unlike CSS, Yoga
 * gives a container with `flexGrow` children the whole available width. `isGrid` makes three equal
 * columns.
 *
 * @param {{options: {value: unknown, label: string, icon?: string}[]}} props
 */
export const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isDense = false,
  isInline = false,
  isGrid = false,
}) => {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const hasDenseChips = isDense || (isNarrowLayout && !isInline);

  return (
    <Row isWrapping gap={hasDenseChips ? 'xs' : 'sm'} role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              !isInline && styles.growingChip,
              hasDenseChips && styles.denseChip,
              isGrid && styles.gridChip,
              isSelected && styles.selectedChip,
            ]}>
            {option.icon && <Icon name={option.icon} color={color} />}
            <Text
              isCentered
              variant={hasDenseChips ? 'caption' : 'label'}
              weight="medium"
              color={color}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  growingChip: {flexGrow: 1},
  denseChip: {paddingHorizontal: spacing.xs},
  gridChip: {flexBasis: '30%', paddingHorizontal: spacing.xs},
  selectedChip: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
