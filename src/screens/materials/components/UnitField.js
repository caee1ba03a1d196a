import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ChipGroup, Icon, Sheet, SheetTitle, Text, Touchable} from '~components/common';
import {FieldFrame, useField} from '~components/forms';
import {UNITS} from '~config/catalog';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {joinFacts} from '~translations';

export const UnitField = ({name, style}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {value, onChange, frameRef} = useField({name});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('requestForm.unit');
  const options = UNITS.map(unit => ({value: unit, label: t(`units.${unit}`)}));

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const selectUnit = unit => {
    onChange(unit);
    setIsSheetOpen(false);
  };

  return (
    <FieldFrame ref={frameRef} label={label} style={style}>
      <Touchable
        aria-label={joinFacts(label, t(`units.${value}`))}
        onPress={openSheet}
        style={styles.control}>
        <Text variant="label" style={styles.value}>
          {t(`units.${value}`)}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <Sheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SheetTitle>{label}</SheetTitle>
        <ChipGroup isGrid label={label} options={options} value={value} onChange={selectUnit} />
      </Sheet>
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  control: {
    alignItems: 'center',
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.control,
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
  },
  value: {flex: 1},
}));
