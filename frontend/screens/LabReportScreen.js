import { useQuery } from '@tanstack/react-query';
import { Notice } from '../components/Notice';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { AlertBanner } from '../modules/alerts/components/AlertBanner';
import { LabReportView } from '../modules/labs/components/LabReportView';
import { ReportActions } from '../modules/labs/components/ReportActions';
import { useEarlierResults } from '../modules/labs/hooks/useEarlierResults';
import { alertFor } from '../modules/labs/newAlert';
import { useNameInHeader } from '../navigation/PatientName';
import { useGo } from '../navigation/useGo';
import { labReportQuery } from '../services/labs';
import { useUser } from '../services/session';

function OwnAlerts({ report, saved, critical }) {
  const { latestDateOf } = useEarlierResults(report?.id);
  const raised = { at: saved, alert: alertFor(report, critical, latestDateOf) };
  return <AlertBanner explain={['lab']} raised={raised} />;
}

export function LabReportScreen({
  route: {
    params: { id, saved, critical },
  },
}) {
  const go = useGo();
  const isOwn = useUser().role === 'patient';
  const query = useQuery(labReportQuery(id));
  useNameInHeader(query.data);
  const openTrend = (code) =>
    go.to('LabTrend', isOwn ? { code } : { code, patientId: query.data.patientId });

  return (
    // A save starts again from the top, where any warning is.
    <Screen key={saved}>
      {isOwn && <OwnAlerts report={query.data} saved={saved} critical={critical} />}
      {Boolean(saved) && <Notice icon="cloud-done" message="Your report is saved." />}
      <QueryState query={query}>
        {(report) => (
          <>
            <LabReportView report={report} onOpenTrend={openTrend} />
            {isOwn && <ReportActions report={report} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
