import {ChipGroup, Row, Text} from '~components/common';
import {FieldFrame} from './FieldFrame';
import {useField} from './useField';

/** With `isOptional`, a tap on the selected option sets the value to null. */
export const ChoiceField = ({
  name,
  label,
  options,
  isOptional = false,
  isInline = false,
  isDense,
}) => {
  const {value, onChange} = useField({name});

  const selectOption = optionValue =>
    onChange(isOptional && optionValue === value ? null : optionValue);

  const chips = (
    <ChipGroup
      isDense={isDense}
      isInline={isInline}
      label={label}
      options={options}
      value={value}
      onChange={selectOption}
    />
  );

  if (!isInline) {
    return <FieldFrame label={label}>{chips}</FieldFrame>;
  }
  return (
    <Row isSpread isWrapping>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      {chips}
    </Row>
  );
};
