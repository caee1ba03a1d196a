import {FeedJobScreen} from '~screens/feed/FeedJobScreen';
import {FeedScreen} from '~screens/feed/FeedScreen';
import {MyRequestsScreen} from '~screens/materials/MyRequestsScreen';
import {AddWorkPhotoScreen} from '~screens/profile/AddWorkPhotoScreen';
import {ProProfileScreen} from '~screens/profile/ProProfileScreen';
import {WorkPhotosScreen} from '~screens/profile/WorkPhotosScreen';
import {MyQuotesScreen} from '~screens/quotes/MyQuotesScreen';
import {SendQuoteScreen} from '~screens/quotes/SendQuoteScreen';
import {REQUESTER_SCREENS} from './requesterScreens';
import {RoleNavigator} from './RoleNavigator';

const TABS = {Feed: FeedScreen, MyQuotes: MyQuotesScreen, MyRequests: MyRequestsScreen};

const SCREENS = {
  JobDetail: FeedJobScreen,
  SendQuote: SendQuoteScreen,
  ProProfile: ProProfileScreen,
  WorkPhotos: WorkPhotosScreen,
  AddWorkPhoto: AddWorkPhotoScreen,
  ...REQUESTER_SCREENS,
};

export const ProNavigator = () => <RoleNavigator tabs={TABS} screens={SCREENS} />;
