import { isCalm } from '../../domain/alerts';
import { SEEK_CARE } from '../../domain/alertWords';
import { Notice } from '../components/Notice';
import { PagedList } from '../components/PagedList';
import { AlertCard } from '../modules/alerts/components/AlertCard';
import { useAlerts } from '../modules/alerts/hooks/useAlerts';
import { useUser } from '../services/session';

export function AlertsScreen({ route }) {
  const isDoctor = useUser().role === 'doctor';
  const { query, alerts } = useAlerts(route.params?.patientId);
  const mustWarn = !isDoctor && alerts.some((alert) => !alert.patientAckAt && !isCalm(alert));
  return (
    <PagedList
      query={query}
      items={alerts}
      header={mustWarn && <Notice tone="critical" title={SEEK_CARE} />}
      empty={{
        icon: 'notifications-none',
        message: 'No alerts. A critical result will show here.',
      }}
      renderItem={(alert) => <AlertCard alert={alert} named={isDoctor} />}
    />
  );
}
