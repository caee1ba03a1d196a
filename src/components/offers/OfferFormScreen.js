import {Banner, GoBackButton} from '~components/common';
import {FormScreen} from '~components/forms';
import {SendPriceButton} from './OfferPrice';

/** The form of a quote or a reply. `closedMessage` is set when the post accepts no more offers. */
export const OfferFormScreen = ({submission, closedMessage, children, ...formScreenProps}) => (
  <FormScreen
    submission={closedMessage ? {} : submission}
    SubmitButton={closedMessage ? GoBackButton : SendPriceButton}
    {...formScreenProps}>
    {closedMessage && (
      <Banner role="alert" tone="accent" icon="information-outline" message={closedMessage} />
    )}
    {children}
  </FormScreen>
);
