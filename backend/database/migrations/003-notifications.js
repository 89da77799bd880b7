import { required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('notifications')
    .addColumn('userId', 'text', userReference)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('link', 'text')
    .addColumn('aboutUserId', 'text', (column) => column.references('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('readAt', 'text')
    .addPrimaryKeyConstraint('notificationsKey', ['userId', 'id'])
    .execute();
  const index = (name, columns) => schema.createIndex(name).on('notifications').columns(columns);
  await index('notificationsByTime', ['userId', 'createdAt', 'id']).execute();
  await index('unreadNotifications', ['userId', 'readAt']).where('readAt', 'is', null).execute();
  await index('notificationsAbout', ['aboutUserId']).where('aboutUserId', 'is not', null).execute();

  await schema
    .createTable('presence')
    .addColumn('userId', 'text', userReference)
    .addColumn('serverId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('presenceKey', ['userId', 'serverId'])
    .execute();
}
