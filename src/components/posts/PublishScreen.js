import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, Screen, ScrollBody} from '~components/common';
import {FormScreen} from '~components/forms';
import {MAX_OPEN_POST_COUNT} from '~config/limits';
import {selectAccount} from '~redux/sessionSlice';

/**
 * The form of a new post. When the account's `countField` has reached the limit of open posts, shows
 * `limitMessage` in place of the form.
 */
export const PublishScreen = ({title, publishForm, countField, limitMessage, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAtLimit = useSelector(selectAccount)[countField] >= MAX_OPEN_POST_COUNT;
  // Publishing the last allowed post reaches the limit while its form is still open.
  const [wasAtLimitOnMount] = useState(isAtLimit);

  if (wasAtLimitOnMount && isAtLimit) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <EmptyState
            illustration="unavailable"
            title={t('posts.limitTitle')}
            message={limitMessage}
            actionLabel={t('common.goBack')}
            onAction={() => navigation.goBack()}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      submitLabel={t('posts.publish')}
      footnote={t('promise.freeToPost')}
      {...publishForm}>
      {children}
    </FormScreen>
  );
};
