import { api } from './api';
import { change, listQuery, oneQuery } from './queries';

export const notificationsQuery = () => listQuery('/notifications');
export const unreadCountQuery = () => ({
  ...oneQuery('/notifications', { limit: 1 }),
  select: (page) => page.unread,
});
export const fetchLatestNotifications = () => api.get('/notifications');
export const markRead = (id) => change('post', `/notifications/${id}/read`);
export const markAllRead = () => change('post', '/notifications/read');
