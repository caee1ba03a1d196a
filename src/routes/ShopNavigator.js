import {InboxRequestScreen} from '~screens/shop/InboxRequestScreen';
import {InboxScreen} from '~screens/shop/InboxScreen';
import {MyRepliesScreen} from '~screens/shop/MyRepliesScreen';
import {SendReplyScreen} from '~screens/shop/SendReplyScreen';
import {RoleNavigator} from './RoleNavigator';

const TABS = {Inbox: InboxScreen, MyReplies: MyRepliesScreen};

const SCREENS = {RequestDetail: InboxRequestScreen, SendReply: SendReplyScreen};

export const ShopNavigator = () => <RoleNavigator tabs={TABS} screens={SCREENS} />;
