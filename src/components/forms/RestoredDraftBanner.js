import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Banner, Confirmation, Sheet} from '~components/common';

/** Shown while `draft.isRestored` is true. Its action resets `draft` after a confirmation. */
export const RestoredDraftBanner = ({draft}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  const closeSheet = () => setIsSheetOpen(false);

  const resetDraft = () => {
    closeSheet();
    draft.resetDraft();
  };

  return (
    <>
      {draft.isRestored && (
        <Banner
          icon="file-restore-outline"
          message={t('forms.draftRestored')}
          actionLabel={t('forms.startOver')}
          onAction={openSheet}
        />
      )}
      <Sheet isVisible={isSheetOpen} onClose={closeSheet}>
        <Confirmation
          isDestructive
          title={t('forms.deleteDraftTitle')}
          message={t('forms.deleteDraftMessage')}
          confirmLabel={t('forms.deleteDraft')}
          cancelLabel={t('common.keep')}
          onConfirm={resetDraft}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
};
