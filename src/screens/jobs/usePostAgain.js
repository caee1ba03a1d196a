import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useDispatch} from 'react-redux';
import {deleteUnusedDraftFiles, JOB_DRAFT_KEY, saveDraft} from '~redux/draftsSlice';
import {getJobValues} from './jobForm';

/**
 * Returns a function that replaces the job draft with a copy of `job` and opens the form.
 *
 * @param {import('~services/generated/apiSchema').OwnerJob} job
 */
export const usePostAgain = job => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const postAgain = () => {
    const values = {...getJobValues(job), idempotencyKey: nanoid()};
    dispatch(saveDraft({draftKey: JOB_DRAFT_KEY, values}));
    dispatch(deleteUnusedDraftFiles());
    navigation.push('PostJob');
  };

  return postAgain;
};
