import {StyleSheet} from 'react-native';
import {Column, IconLabel, Row, Text} from '~components/common';
import {useAnnouncement} from '~hooks/useAnnouncement';
import {spacing} from '~theme';

const FieldError = ({message}) => {
  useAnnouncement(message);

  return (
    <IconLabel accessible role="alert" icon="alert-circle-outline" color="danger" label={message} />
  );
};

/** The label above a control, and its error below. `note` is at the end of the label row. */
export const FieldFrame = ({ref, label, note, errorMessage, style, children}) => (
  <Column ref={ref} collapsable={false} style={[styles.frame, style]}>
    {label && (
      <Row isSpread isWrapping gap="xs">
        <Text variant="label" weight="semibold">
          {label}
        </Text>
        {note && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Row>
    )}
    {children}
    {errorMessage && <FieldError message={errorMessage} />}
  </Column>
);

const styles = StyleSheet.create({frame: {gap: spacing.xs + spacing.xxs}});
