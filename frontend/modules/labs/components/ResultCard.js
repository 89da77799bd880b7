import { CALCULATED_EGFR } from '../../../../domain/egfr.js';
import { formatLabValue } from '../../../../domain/labAssessment.js';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';
import { formatDate } from '../../../services/dates';
import { StatusBadge } from './StatusBadge';

/** One result under a curve, in the unit that it was entered in. */
export function ResultCard({ result }) {
  const go = useGo();
  const { typed, sign, value, category } = result;
  return (
    <Card>
      <ListRow
        title={
          typed
            ? formatLabValue({ ...typed, sign })
            : `${value} ${CALCULATED_EGFR.unit} (${category})`
        }
        titleVariant="figure"
        detail={formatDate(result.date)}
        onPress={() => go.to('LabReport', { id: result.reportId })}
      >
        <StatusBadge result={result} />
      </ListRow>
    </Card>
  );
}
