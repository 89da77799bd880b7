import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { CALCULATED_EGFR } from '../../../../domain/egfr.js';
import { formatLabValue } from '../../../../domain/labAssessment.js';
import { formatRange } from '../../../../domain/labRanges.js';
import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { NOT_CHECKED } from '../wording';
import { StatusBadge } from './StatusBadge';

function ItemRows({ item, onOpenTrend }) {
  const opens = (testKey) => onOpenTrend && (() => onOpenTrend(testKey));
  return (
    <>
      <ListRow title={item.name} onPress={opens(item.testKey)}>
        <Row wrap spread>
          <Text variant="figure">{formatLabValue(item)}</Text>
          <StatusBadge result={item} />
        </Row>
        {Boolean(item.note) && <Text>{item.note}</Text>}
        {item.range && <Text variant="muted">{formatRange(item.range, item.unit)}</Text>}
        {!item.code && <Text variant="muted">{NOT_CHECKED}</Text>}
      </ListRow>
      {item.egfr && (
        <ListRow title={CALCULATED_EGFR.name} onPress={opens(CALCULATED_EGFR.code)}>
          <Text variant="muted">
            <Text variant="figure">{item.egfr.value}</Text>
            {` ${CALCULATED_EGFR.unit}, category ${item.egfr.category}`}
          </Text>
        </ListRow>
      )}
    </>
  );
}

/** A whole report, read-only. Leave out `onOpenTrend` for a reader who may see only this report. */
export function LabReportView({ report, onOpenTrend, ...card }) {
  const { date, hospital, items, attachments } = report;
  return (
    <Card title={formatDate(date)} icon="science" {...card}>
      {Boolean(hospital) && <Text variant="muted">{hospital}</Text>}
      {items.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <ItemRows item={item} onOpenTrend={onOpenTrend} />
        </Fragment>
      ))}
      <Attachments files={attachments} />
      {items.length === 0 && (
        <Text variant="muted">
          No results were typed in. Files are not checked for critical values.
        </Text>
      )}
    </Card>
  );
}
