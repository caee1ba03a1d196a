import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Confirmation, Sheet} from '~components/common';
import {deleteUnusedDraftFiles, saveDraft, selectHasDraft} from '~redux/draftsSlice';

/**
 * Stores the form `values` of an ended post under `draftKey` and opens the form `routeName`.
 * Overwriting an existing draft requires a confirmation.
 */
export const PostAgainButton = ({draftKey, routeName, values}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasDraft = useSelector(state => selectHasDraft(state, draftKey));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  const openForm = () => {
    closeSheet();
    dispatch(saveDraft({draftKey, values: {...values, idempotencyKey: nanoid()}}));
    dispatch(deleteUnusedDraftFiles());
    navigation.navigate(routeName);
  };

  return (
    <>
      <Button label={t('posts.postAgain')} onPress={hasDraft ? openSheet : openForm} />
      <Sheet isVisible={isSheetOpen} onClose={closeSheet}>
        <Confirmation
          isDestructive
          title={t('posts.replaceDraftTitle')}
          message={t('posts.replaceDraftMessage')}
          confirmLabel={t('posts.replaceDraft')}
          cancelLabel={t('common.keep')}
          onConfirm={openForm}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
};
