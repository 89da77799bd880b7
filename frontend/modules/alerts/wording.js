import { isPlainDate } from '../../../domain/alerts';
import { formatDay, formatMoment } from '../../services/dates';

export const measuredText = ({ measuredAt }) =>
  isPlainDate(measuredAt) ? `${formatDay(measuredAt)}, lab report` : formatMoment(measuredAt);

export const URGENCY_BADGES = {
  emergency: { tone: 'critical', icon: 'emergency', label: 'Emergency' },
  critical: { tone: 'critical', label: 'Critical' },
  haemodialysis: { tone: 'error', label: 'Critical, on haemodialysis' },
  past: { tone: 'advisory', icon: 'history', label: 'Past result' },
  withdrawn: { tone: 'advisory', icon: 'edit', label: 'Corrected or deleted' },
};
