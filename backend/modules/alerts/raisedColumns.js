import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { isPastResult, isPlainDate } from '../../../domain/alerts.js';

const dayIn = (timeZone, time) => lightFormat(new TZDate(time, timeZone), 'yyyy-MM-dd');

/** What a new or reopened alert holds. Alerts raised by one write share a `batchId`. */
export function raisedColumns(finding, { patient, now, batchId }) {
  const { tag, summary, valueText, measuredAt } = finding;
  const isDate = isPlainDate(measuredAt);
  const pastResult = isPastResult(measuredAt, now, isDate && dayIn(patient.timeZone, now));
  return {
    tag,
    summary,
    valueText,
    measuredAt,
    measuredOn: pastResult && !isDate ? dayIn(patient.timeZone, measuredAt) : null,
    emergency: Number(Boolean(finding.emergency) && !pastResult),
    routineHaemodialysis: Number(Boolean(finding.routineHaemodialysis)),
    pastResult: Number(pastResult),
    valueCorrected: 0,
    correctedValue: null,
    sourceDeleted: 0,
    state: 'open',
    patientAckAt: null,
    doctorAckAt: null,
    toEscalate: patient.adviserDoctorId && !pastResult ? 1 : null,
    batchId,
    raisedAt: now.toISOString(),
  };
}
