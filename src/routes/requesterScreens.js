import {EditRequestScreen} from '~screens/materials/EditRequestScreen';
import {OwnRequestScreen} from '~screens/materials/OwnRequestScreen';
import {PostRequestScreen} from '~screens/materials/PostRequestScreen';

/** Clients and pros both request materials. */
export const REQUESTER_SCREENS = {
  PostRequest: PostRequestScreen,
  EditRequest: EditRequestScreen,
  RequestDetail: OwnRequestScreen,
};
