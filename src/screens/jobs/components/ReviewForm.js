import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  Button,
  ErrorBanner,
  Icon,
  Row,
  SheetTitle,
  StaleRecordNotice,
  STAR_VALUES,
  Text,
  Touchable,
} from '~components/common';
import {FieldFrame, NoteField, useField} from '~components/forms';
import {useDraftForm} from '~hooks/useDraftForm';
import {useFormSubmit} from '~hooks/useFormSubmit';
import {showToast} from '~redux/toastSlice';
import {useCreateReviewMutation} from '~services/prosApi';
import {sizes} from '~theme';
import {trimToNull} from '~utils/text';

const StarsField = () => {
  const {t} = useTranslation();
  const {value, onChange, errorMessage, frameRef} = useField({
    name: 'stars',
    validate: stars => (stars > 0 ? undefined : t('validation.starsRequired')),
  });

  return (
    <FieldFrame ref={frameRef} errorMessage={errorMessage}>
      <Row role="radiogroup" aria-label={t('pro.rating')} style={styles.stars}>
        {STAR_VALUES.map(starCount => (
          <Touchable
            key={starCount}
            role="radio"
            aria-checked={starCount === value}
            aria-label={t('review.starCount', {count: starCount})}
            onPress={() => onChange(starCount)}>
            <Icon
              name={starCount <= value ? 'star' : 'star-outline'}
              size={sizes.touchTarget}
              color="star"
            />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
};

/**
 * Sheet content. Closing the sheet keeps what was entered.
 *
 * @param {{job: import('~services/generated/apiSchema').OwnerJob}} props
 */
export const ReviewForm = ({job, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [createReview] = useCreateReviewMutation();
  const draft = useDraftForm(`review:${job.id}`, () => ({stars: 0, comment: ''}));

  const sendReview = async ({stars, comment}) => {
    await createReview({jobId: job.id, stars, comment: trimToNull(comment)}).unwrap();
    draft.discardDraft();
    dispatch(showToast({title: t('review.sent')}));
  };
  const {submitForm, isSubmitting, error} = useFormSubmit(draft.form, sendReview, onClose);

  const discardReview = () => {
    draft.discardDraft();
    onClose();
  };

  if (error?.code === 'job_already_reviewed') {
    return <StaleRecordNotice title={t('review.title')} error={error} onClose={discardReview} />;
  }

  return (
    <FormProvider {...draft.form}>
      <SheetTitle>{t('review.title')}</SheetTitle>
      <Text color="textSecondary">{t('review.message')}</Text>
      <StarsField />
      <NoteField
        name="comment"
        label={t('review.comment')}
        placeholder={t('review.commentPlaceholder')}
      />
      <ErrorBanner error={error} />
      <Button label={t('review.send')} isBusy={isSubmitting} onPress={submitForm} />
      <Button variant="outline" label={t('review.later')} onPress={onClose} />
    </FormProvider>
  );
};

const styles = StyleSheet.create({stars: {justifyContent: 'center'}});
