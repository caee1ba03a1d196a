import {Banner, Divider, MenuRow, SheetTitle} from '~components/common';

/** Sheet content that offers to edit or end a post. A post with offers cannot be edited. */
export const PostOptions = ({offerCount, texts, onEdit, onEnd}) => (
  <>
    <SheetTitle>{texts.title}</SheetTitle>
    {offerCount === 0 ? (
      <MenuRow icon="pencil-outline" label={texts.editLabel} onPress={onEdit} />
    ) : (
      <Banner tone="muted" icon="pencil-off-outline" message={texts.notEditableMessage} />
    )}
    <Divider />
    <MenuRow isDestructive icon="close" label={texts.endLabel} onPress={onEnd} />
  </>
);
