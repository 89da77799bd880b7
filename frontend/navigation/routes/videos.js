import { DownloadsScreen } from '../../screens/DownloadsScreen';

export const videosRoutes = [
  {
    name: 'Downloads',
    path: 'downloads',
    title: 'Downloads',
    component: DownloadsScreen,
    roles: ['patient'],
  },
];
