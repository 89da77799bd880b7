import { requireConnection } from './connection';
import { change, listQuery } from './queries';

export const reportsQuery = (state) => listQuery('/reports', { state, limit: 20 });

export function sendReport(report) {
  requireConnection('Reporting');
  return change('post', '/reports', report);
}

export const decideOnPost = ({ targetType, targetId }, hidden) =>
  change('post', '/reports/decisions', { targetType, targetId, hidden }, ['questions', 'content']);
