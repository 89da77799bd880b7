import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { assessVital, findPreviousReading, readVitalForm, VITALS } from '../../../../domain/vitals';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { formatTime } from '../../../services/dates';
import { newId } from '../../../services/ids';
import { useUser } from '../../../services/session';
import { addReading, correctReading, editReading } from '../../../services/vitals';
import { counts, isRefused, useReadings, useRecentReadings } from './useReadings';

function textOf({ measuredAt, note, ...reading }) {
  return {
    systolic: String(reading.systolic ?? ''),
    diastolic: String(reading.diastolic ?? ''),
    value: String(reading.value ?? ''),
    date: format(parseISO(measuredAt), 'yyyy-MM-dd'),
    time: formatTime(measuredAt),
    note: note ?? '',
  };
}

// An untouched time keeps its seconds, and its side of a clock change.
function instantOf({ date, time }, start) {
  const shown = textOf(start);
  if (date === shown.date && time === shown.time) return start.measuredAt;
  return date && time ? parseISO(`${date}T${time}`).toJSON() : null;
}

export function useVitalForm(type, existing) {
  const go = useGo();
  const { patientProfile } = useUser();
  const [start] = useState(() => existing ?? { id: newId(), measuredAt: new Date().toISOString() });
  const known = [...useRecentReadings().readings, ...useReadings(type).readings.filter(counts)];

  function read(values) {
    const measuredAt = instantOf(values, start);
    // A time that the server gave may be a little ahead of this phone's clock.
    const now = measuredAt === start.measuredAt && !isRefused(start) ? Infinity : Date.now();
    const { reading, fields } = readVitalForm({ ...values, type, measuredAt }, now);
    const { measuredAt: time, ...others } = fields;
    return { reading: { ...reading, id: start.id }, fields: time ? { ...others, time } : others };
  }

  const assess = (reading) =>
    assessVital(reading, findPreviousReading(reading, known), patientProfile);

  function save(values) {
    const { reading } = read(values);
    if (!existing) return addReading(reading, assess(reading));
    if (isRefused(existing)) return correctReading(reading, assess(reading), existing.refusals);
    return editReading(reading, assess(reading), start);
  }

  const form = useSaveForm({
    defaultValues: textOf(start),
    validate: (values) => read(values).fields,
    save,
    onSaved: () => go.backTo('Trends', { type, saved: Date.now(), savedId: start.id }),
  });
  useLeaveGuard(form.hasUnsaved);

  const { reading, fields } = read(useWatch({ control: form.control }));
  const hasNumbers = VITALS[type].fields.every(({ name }) => !fields[name]);
  return { form, assessment: hasNumbers ? assess(reading) : null };
}
