import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Icon, Row, Sheet, SheetTitle, Text, Touchable, UserText} from '~components/common';
import {useVoicePlayback} from '~components/media';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {formatName, isolateText} from '~translations';
import {getVoiceAttachment} from '~utils/attachments';

const NoteButton = ({icon, label, text, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, text && styles.wide]}>
      <Icon name={icon} size={text ? sizes.iconSmall : sizes.icon} />
      {text && <Text variant="badge">{text}</Text>}
    </Touchable>
  );
};

const VoiceNoteButton = ({voice, isIconOnly}) => {
  const {icon, buttonLabel, timeLabel, togglePlayback, audioElement} = useVoicePlayback(voice);
  return (
    <Row gap={null}>
      <NoteButton
        icon={icon}
        label={buttonLabel}
        text={isIconOnly ? null : timeLabel}
        onPress={togglePlayback}
      />
      {audioElement}
    </Row>
  );
};

const NoteCell = ({offer}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const voice = getVoiceAttachment(offer);
  const closeSheet = () => setIsSheetOpen(false);

  if (!voice && !offer.note) {
    return <Text variant="caption">{t('comparison.noValue')}</Text>;
  }
  return (
    <Row gap="xxs">
      {voice && (
        <VoiceNoteButton key={voice.mediaKey} voice={voice} isIconOnly={Boolean(offer.note)} />
      )}
      {offer.note && (
        <NoteButton
          icon="text"
          label={t('comparison.readNote')}
          text={voice ? null : t('comparison.read')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {offer.note && (
        <Sheet isVisible={isSheetOpen} onClose={closeSheet}>
          <SheetTitle>
            {t('comparison.noteFrom', {name: isolateText(formatName(offer.name))})}
          </SheetTitle>
          <UserText>{offer.note}</UserText>
          <Button variant="outline" label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </Row>
  );
};

/** @returns {import('./ComparisonTable').ComparisonRow} */
export const createNoteRow = label => ({label, isTall: true, Cell: NoteCell});

const useStyles = createStyles(colors => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surfaceTint,
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
  },
  wide: {paddingHorizontal: spacing.md},
}));
