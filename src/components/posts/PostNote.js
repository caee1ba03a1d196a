import {UserText} from '~components/common';
import {VoicePlayer} from '~components/media';
import {getVoiceAttachment} from '~utils/attachments';

/** The optional text and the optional voice note of a job, quote or reply. */
export const PostNote = ({record, text}) => {
  const voice = getVoiceAttachment(record);
  return (
    <>
      {Boolean(text) && <UserText color="textSecondary">{text}</UserText>}
      {voice && <VoicePlayer key={voice.mediaKey} voice={voice} />}
    </>
  );
};
