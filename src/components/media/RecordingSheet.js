import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Column, Row, Sheet, SheetTitle, Text} from '~components/common';
import {MAX_VOICE_DURATION_SECONDS} from '~config/limits';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {formatDuration} from '~translations';

/** Covers the form while recording, so that it cannot be sent or left with the note unsaved. */
export const RecordingSheet = ({isVisible, progress, onStop}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Sheet isVisible={isVisible} onClose={onStop}>
      <Row>
        <View style={styles.dot} />
        <SheetTitle>{t('media.recording')}</SheetTitle>
      </Row>
      <Column gap="sm" style={styles.meter}>
        <Text isCentered role="timer" variant="display">
          {formatDuration(progress.elapsedSeconds)}
        </Text>
        <Row gap="xs" style={styles.levels}>
          {progress.levels.map((level, index) => (
            <View key={index} style={[styles.level, {height: `${level * 100}%`}]} />
          ))}
        </Row>
        <Text isCentered variant="caption" color="textSecondary">
          {t('media.recordingLimit', {duration: formatDuration(MAX_VOICE_DURATION_SECONDS)})}
        </Text>
      </Column>
      <Button icon="stop" label={t('media.stopRecording')} onPress={onStop} />
    </Sheet>
  );
};

const useStyles = createStyles(colors => ({
  dot: {
    backgroundColor: colors.danger,
    borderRadius: radii.round,
    height: spacing.md,
    width: spacing.md,
  },
  meter: {backgroundColor: colors.background, borderRadius: radii.card, padding: spacing.lg},
  levels: {height: sizes.control, justifyContent: 'center'},
  level: {
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    minHeight: spacing.xs,
    width: spacing.xs,
  },
}));
