import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useStore} from 'react-redux';
import {deleteUnusedDraftFiles, removeDraft, saveDraft, selectDraft} from '~redux/draftsSlice';

/**
 * A form whose values are stored under `draftKey` on each change and restored on mount. The hook
 * does not subscribe to the store, so a keystroke renders only its field.
 */
export const useDraftForm = (draftKey, createDefaultValues, mode = 'onTouched') => {
  const store = useStore();
  const [defaultValues, setDefaultValues] = useState(createDefaultValues);
  const [restoredValues, setRestoredValues] = useState(() =>
    selectDraft(store.getState(), draftKey),
  );
  const form = useForm({mode, defaultValues: {...defaultValues, ...restoredValues}});
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    const defaultJson = JSON.stringify(defaultValues);
    let previousJson = JSON.stringify(form.getValues());

    const storeValues = ({values}) => {
      const json = JSON.stringify(values);
      if (json === defaultJson) {
        store.dispatch(removeDraft(draftKey));
      } else if (json !== previousJson) {
        // The store freezes what it holds, and the form mutates `values`, so it gets a copy.
        store.dispatch(saveDraft({draftKey, values: JSON.parse(json)}));
      }
      previousJson = json;
    };
    return form.subscribe({formState: {values: true}, callback: storeValues});
  }, [defaultValues, draftKey, form, store]);

  const discardDraft = () => {
    store.dispatch(removeDraft(draftKey));
    // A user who left during the submission may have reopened the form, which then uses the same
    // files. They are deleted with the next draft, or at the next launch.
    if (isMountedRef.current) {
      store.dispatch(deleteUnusedDraftFiles());
    }
  };

  const resetDraft = () => {
    const newDefaultValues = createDefaultValues();
    setDefaultValues(newDefaultValues);
    setRestoredValues(undefined);
    form.reset(newDefaultValues);
    discardDraft();
  };

  return {form, isRestored: Boolean(restoredValues), discardDraft, resetDraft};
};
