import {api} from './api';
import {definePagedQuery} from './pagination';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery(
      definePagedQuery(() => ({url: '/notifications'}), ['NotificationList']),
    ),
    // The list is not invalidated, so that its unread marks stay while the user reads it.
    markNotificationsRead: build.mutation({
      query: () => ({method: 'post', url: '/notifications/read'}),
      invalidatesTags: ['Account'],
    }),
  }),
});

export const {useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation} =
  notificationsApi;
