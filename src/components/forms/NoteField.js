import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '~config/limits';
import {TextField} from './TextField';

/** Optional text of several lines that other users read. */
export const NoteField = ({maxLength = MAX_NOTE_LENGTH, ...textFieldProps}) => {
  const {t} = useTranslation();
  return (
    <TextField
      isPublic
      multiline
      note={t('common.optional')}
      maxLength={maxLength}
      {...textFieldProps}
    />
  );
};
