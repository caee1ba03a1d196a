import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '~components/common';
import {COMMON_MATERIAL_UNITS} from '~config/catalog';

const MAX_SUGGESTION_COUNT = 6;

// People type the Arabic alef with or without its hamza.
const normalizeName = name => name.trim().toLowerCase().replace(/[أإآ]/g, 'ا');

/** Common materials that match the item's name so far. Choosing one also sets its usual unit. */
export const MaterialSuggestions = ({itemPath}) => {
  const {t} = useTranslation();
  const {setValue, setFocus} = useFormContext();
  const typedName = useWatch({name: `${itemPath}.name`, exact: true});

  const options = Object.keys(COMMON_MATERIAL_UNITS)
    .map(material => ({value: material, label: t(`materials.${material}`)}))
    .filter(({label}) => normalizeName(label).includes(normalizeName(typedName)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (options.length === 0 || options.some(({label}) => label === typedName)) {
    return null;
  }

  const selectMaterial = material => {
    setValue(`${itemPath}.name`, t(`materials.${material}`), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setValue(`${itemPath}.unit`, COMMON_MATERIAL_UNITS[material]);
    setFocus(`${itemPath}.qty`);
  };

  return (
    <ChipGroup label={t('requestForm.suggestions')} options={options} onChange={selectMaterial} />
  );
};
