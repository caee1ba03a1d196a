import {PhotoGrid} from '~components/media';
import {getPhotoAttachments} from '~utils/attachments';

/** @import {FeedJob, InboxRequest, OwnerJob, OwnerRequest} from '~services/generated/apiSchema' */

const getGridLayout = photoCount => {
  if (photoCount === 1) {
    return {columnCount: 1, aspectRatio: 16 / 9};
  }
  if (photoCount === 2 || photoCount === 4) {
    return {columnCount: 2, aspectRatio: 4 / 3};
  }
  return {columnCount: 3, aspectRatio: 1};
};

/** @param {{post: OwnerJob | FeedJob | OwnerRequest | InboxRequest}} props */
export const PostPhotos = ({post}) => {
  const photos = getPhotoAttachments(post);
  return photos.length > 0 && <PhotoGrid photos={photos} {...getGridLayout(photos.length)} />;
};
