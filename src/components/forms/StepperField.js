import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, IconButton, Row, Text} from '~components/common';
import {formatNumber} from '~translations';
import {clampNumber, readNumber} from '~utils/numbers';
import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';
import {useField} from './useField';
import {validateInteger} from './validation';

/** A whole number within `range` that can be stepped or typed. The form value is its text. */
export const StepperField = ({name, label, range, step = 1}) => {
  const {t} = useTranslation();
  const field = useField({name, validate: text => validateInteger(text, range)});
  const number = Math.round(readNumber(field.value) ?? 0);

  const changeBy = difference =>
    field.onChange(formatNumber(clampNumber(number + difference, range.min, range.max)));

  return (
    <FieldFrame ref={field.frameRef} errorMessage={field.errorMessage}>
      <Row>
        <Text variant="label" weight="semibold" style={styles.label}>
          {label}
        </Text>
        <IconButton
          variant="tinted"
          icon="minus"
          label={t('common.decrease')}
          isDisabled={number <= range.min}
          onPress={() => changeBy(-step)}
        />
        <Column style={styles.input}>
          <TextBox
            isCentered
            selectTextOnFocus
            field={field}
            label={label}
            variant="heading"
            inputMode="numeric"
            returnKeyType="done"
          />
        </Column>
        <IconButton
          variant="tinted"
          icon="plus"
          label={t('common.increase')}
          isDisabled={number >= range.max}
          onPress={() => changeBy(step)}
        />
      </Row>
    </FieldFrame>
  );
};

const INPUT_WIDTH = 68;

const styles = StyleSheet.create({label: {flex: 1}, input: {width: INPUT_WIDTH}});
