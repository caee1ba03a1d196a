import {useTranslation} from 'react-i18next';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {SheetTitle} from './Sheet';

/** Sheet content for an action that failed with `error` because its record has changed. */
export const StaleRecordNotice = ({title, error, onClose}) => {
  const {t} = useTranslation();

  return (
    <>
      <SheetTitle>{title}</SheetTitle>
      <ErrorBanner error={error} />
      <Button variant="primary" label={t('comparison.seeLatest')} onPress={onClose} />
    </>
  );
};
