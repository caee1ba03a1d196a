import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Card, IconButton, Row} from '~components/common';
import {TextField, validateAmount} from '~components/forms';
import {MAX_ITEM_COUNT, MAX_ITEM_NAME_LENGTH} from '~config/limits';
import {BLANK_ITEM_VALUES} from '../requestForm';
import {MaterialSuggestions} from './MaterialSuggestions';
import {UnitField} from './UnitField';

const QUANTITY_DECIMAL_COUNT = 2;

const validateQuantity = text => validateAmount(text, {decimalCount: QUANTITY_DECIMAL_COUNT});

const ItemCard = ({index, onRemove}) => {
  const {t} = useTranslation();
  const itemPath = `items.${index}`;
  const position = index + 1;

  const removeButton = onRemove && (
    <IconButton
      icon="trash-can-outline"
      label={t('requestForm.removeItem', {position})}
      onPress={onRemove}
    />
  );

  return (
    <Card>
      <TextField
        isPublic
        name={`${itemPath}.name`}
        label={t('requestForm.item', {position})}
        placeholder={t('requestForm.itemPlaceholder')}
        minLength={1}
        maxLength={MAX_ITEM_NAME_LENGTH}
        nextFieldName={`${itemPath}.qty`}
        trailing={removeButton}
      />
      <MaterialSuggestions itemPath={itemPath} />
      <Row gap="md" style={styles.quantityRow}>
        <TextField
          name={`${itemPath}.qty`}
          label={t('requestForm.quantity')}
          inputMode="decimal"
          validate={validateQuantity}
          style={styles.field}
        />
        <UnitField name={`${itemPath}.unit`} style={styles.field} />
      </Row>
    </Card>
  );
};

export const ItemFields = () => {
  const {t} = useTranslation();
  // `rules` registers the array, so the form focuses an invalid item before the fields below it.
  const {fields, append, remove} = useFieldArray({name: 'items', rules: {required: true}});

  return (
    <>
      {fields.map((field, index) => (
        <ItemCard
          key={field.id}
          index={index}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      {fields.length < MAX_ITEM_COUNT ? (
        <Button
          variant="outline"
          icon="plus"
          label={t('requestForm.addItem')}
          onPress={() => append(BLANK_ITEM_VALUES)}
        />
      ) : (
        <Banner
          icon="information-outline"
          message={t('requestForm.itemLimit', {max: MAX_ITEM_COUNT})}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({quantityRow: {alignItems: 'flex-start'}, field: {flex: 1}});
