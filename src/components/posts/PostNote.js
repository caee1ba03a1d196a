import {UserText} from '~components/common';
import {VoicePlayer} from '~components/media';
import {getVoiceAttachment} from '~utils/attachments';

/** @import {FeedJob, OwnerJob, QuoteDetails, ReplyDetails} from '~services/generated/apiSchema' */

/**
 * The optional text and the optional voice note of a job, quote or reply.
 *
 * @param {{record: OwnerJob | FeedJob | QuoteDetails | ReplyDetails}} props
 */
export const PostNote = ({record, text}) => {
  const voice = getVoiceAttachment(record);
  return (
    <>
      {Boolean(text) && <UserText color="textSecondary">{text}</UserText>}
      {voice && <VoicePlayer key={voice.mediaKey} voice={voice} />}
    </>
  );
};
