import {EditJobScreen} from '~screens/jobs/EditJobScreen';
import {MyJobsScreen} from '~screens/jobs/MyJobsScreen';
import {OwnJobScreen} from '~screens/jobs/OwnJobScreen';
import {PostJobScreen} from '~screens/jobs/PostJobScreen';
import {MyRequestsScreen} from '~screens/materials/MyRequestsScreen';
import {ProProfileScreen} from '~screens/profile/ProProfileScreen';
import {REQUESTER_SCREENS} from './requesterScreens';
import {RoleNavigator} from './RoleNavigator';

const TABS = {MyJobs: MyJobsScreen, MyRequests: MyRequestsScreen};

const SCREENS = {
  PostJob: PostJobScreen,
  EditJob: EditJobScreen,
  JobDetail: OwnJobScreen,
  ProProfile: ProProfileScreen,
  ...REQUESTER_SCREENS,
};

export const ClientNavigator = () => <RoleNavigator tabs={TABS} screens={SCREENS} />;
