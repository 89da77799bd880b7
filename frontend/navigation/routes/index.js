import { accountsRoutes } from './accounts';
import { alertsRoutes } from './alerts';
import { authoringRoutes } from './authoring';
import { consultationsRoutes } from './consultations';
import { contentRoutes } from './content';
import { doctorsRoutes } from './doctors';
import { historyRoutes } from './history';
import { labsRoutes } from './labs';
import { medicationsRoutes } from './medications';
import { moderationRoutes } from './moderation';
import { notificationsRoutes } from './notifications';
import { questionsRoutes } from './questions';
import { scheduleRoutes } from './schedule';
import { verificationsRoutes } from './verifications';
import { videosRoutes } from './videos';
import { vitalsRoutes } from './vitals';
import { workspaceRoutes } from './workspace';

// Each is { name, path, title, component, roles?, duringSetUp?, getId? }.
const ROUTES = [
  ...accountsRoutes,
  ...alertsRoutes,
  ...authoringRoutes,
  ...consultationsRoutes,
  ...contentRoutes,
  ...doctorsRoutes,
  ...historyRoutes,
  ...labsRoutes,
  ...medicationsRoutes,
  ...moderationRoutes,
  ...notificationsRoutes,
  ...questionsRoutes,
  ...scheduleRoutes,
  ...verificationsRoutes,
  ...videosRoutes,
  ...vitalsRoutes,
  ...workspaceRoutes,
];

export const routesFor = (role) => ROUTES.filter(({ roles }) => !roles || roles.includes(role));
export const setUpRoutes = () => ROUTES.filter((route) => route.duringSetUp);
