import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Byline } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { LabReportView } from '../../labs/components/LabReportView';
import { ItemPlace } from './ItemPlace';
import { StateBadge } from './StateBadge';

// The top of a thread: the question and all that came with it.
export function RequestCard({ consultation }) {
  const { patientName, doctorName, createdAt, question, attachments, labReports } = consultation;
  const { contentId, contentKind, contentTitle, contentPosition, contentQuote } = consultation;
  const go = useGo();
  return (
    <Card>
      <StateBadge state={consultation.state} />
      <Byline name={patientName} detail={`To ${doctorName}`} at={createdAt} />
      <Text selectable>{question}</Text>
      <Attachments files={attachments} />
      {contentId && (
        <ItemPlace
          kind={contentKind}
          title={contentTitle}
          position={contentPosition}
          quote={contentQuote}
          onPress={() => go.to('Content', { id: contentId, position: contentPosition })}
        />
      )}
      {labReports.map((report) => (
        <LabReportView key={report.id} report={report} inset />
      ))}
    </Card>
  );
}
