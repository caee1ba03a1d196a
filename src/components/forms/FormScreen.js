import {FormProvider} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  ErrorBanner,
  OfflineBanner,
  Screen,
  ScrollBody,
  Text,
} from '~components/common';
import {RestoredDraftBanner} from './RestoredDraftBanner';

/**
 * A scrolling form with its submit button pinned below. `submission` comes from `useFormSubmit`, and
 * the optional `draft` from `useDraftForm`.
 */
export const FormScreen = ({
  draft,
  form = draft.form,
  submission,
  submitLabel,
  SubmitButton = Button,
  footnote,
  children,
  ...screenProps
}) => {
  const {submitForm, isSubmitting, error} = submission;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <SubmitButton label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      {footnote && !error && (
        <Text isCentered variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen footer={footer} {...screenProps}>
        <ScrollBody>
          <OfflineBanner />
          {/* A change made during the submission would not be sent, so the fields ignore touches.
              A collapsable view would reattach them when that style changes, which drops the focus. */}
          <Column collapsable={false} gap="md" style={isSubmitting && styles.locked}>
            {draft && <RestoredDraftBanner draft={draft} />}
            {children}
          </Column>
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
};

const styles = StyleSheet.create({locked: {pointerEvents: 'none'}});
