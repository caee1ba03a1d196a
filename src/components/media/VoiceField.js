import {useTranslation} from 'react-i18next';
import {Button, Column, ErrorBanner, IconButton, Row} from '~components/common';
import {FieldFrame, PermissionHint, useField} from '~components/forms';
import {RecordingSheet} from './RecordingSheet';
import {UploadProgress} from './UploadProgress';
import {useVoiceRecording} from './useVoiceRecording';
import {VoicePlayer} from './VoicePlayer';

/** The optional form field `voice`. */
export const VoiceField = () => {
  const {t} = useTranslation();
  const {value: voice, onChange, frameRef} = useField({name: 'voice'});
  const recording = useVoiceRecording(onChange);

  return (
    <FieldFrame ref={frameRef}>
      {voice && (
        <Row gap="xs">
          <Column isFlexible gap="xs">
            <VoicePlayer voice={voice} />
            <UploadProgress attachment={voice} />
          </Column>
          {!recording.isDenied && (
            <IconButton
              icon="microphone-outline"
              label={t('media.recordAgain')}
              onPress={recording.startRecording}
            />
          )}
          <IconButton
            variant="danger"
            icon="trash-can-outline"
            label={t('media.deleteVoice')}
            onPress={() => onChange(null)}
          />
        </Row>
      )}
      {!voice && !recording.isDenied && (
        <Button
          variant="outline"
          icon="microphone-outline"
          label={t('media.recordVoice')}
          onPress={recording.startRecording}
        />
      )}
      {recording.isDenied && (
        <PermissionHint icon="microphone-off" message={t('media.microphoneDenied')} />
      )}
      <ErrorBanner error={recording.error} />
      <RecordingSheet
        isVisible={recording.isRecording}
        progress={recording.progress}
        onStop={recording.stopRecording}
      />
    </FieldFrame>
  );
};
