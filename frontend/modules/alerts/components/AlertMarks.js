import { alertMarks, correctionText } from '../../../../domain/alertWords';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

export function AlertMarks({ alert }) {
  const marks = alertMarks(alert);
  if (marks.length === 0) return null;
  return (
    <>
      <Row wrap>
        {marks.map((mark) => (
          <Badge key={mark} tone="advisory" label={mark[0].toUpperCase() + mark.slice(1)} />
        ))}
      </Row>
      {alert.valueCorrected && <Text>{correctionText(alert)}</Text>}
    </>
  );
}
