import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ageOf } from '../../../../domain/alerts';
import { assessVital, findPreviousReading, readVitalForm, VITALS } from '../../../../domain/vitals';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNow } from '../../../hooks/useNow';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { formatTime } from '../../../services/dates';
import { newId } from '../../../services/ids';
import { useUser } from '../../../services/session';
import { addReading, editReading } from '../../../services/vitals';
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

const thisMoment = () => new Date().toISOString();

export function useVitalForm(type, existing) {
  const go = useGo();
  const { patientProfile } = useUser();
  const [start, setStart] = useState(() => existing ?? { id: newId(), measuredAt: thisMoment() });
  // Folded away for a new reading, so that Save stays above the keyboard.
  const [unfolded, setUnfolded] = useState(Boolean(existing));
  const known = [...useRecentReadings().readings, ...useReadings(type).readings.filter(counts)];

  function read(values) {
    // The form may have been open since last night, so a time that is not on show is the present.
    const measuredAt = unfolded ? instantOf(values, start) : thisMoment();
    // A time that the server gave may be a little ahead of this phone's clock.
    const now = measuredAt === start.measuredAt && !isRefused(start) ? Infinity : Date.now();
    const { reading, fields } = readVitalForm({ ...values, type, measuredAt }, now);
    const { measuredAt: time, ...others } = fields;
    return { reading: { ...reading, id: start.id }, fields: time ? { ...others, time } : others };
  }

  function assess(reading) {
    const others = known.filter((each) => each.type === type && each.id !== reading.id);
    const latestAt = others
      .map(({ measuredAt }) => measuredAt)
      .sort()
      .at(-1);
    return {
      ...assessVital(reading, findPreviousReading(reading, others), patientProfile),
      latestAt,
    };
  }

  function save(values) {
    const { reading } = read(values);
    if (!existing) return addReading(reading, assess(reading));
    return editReading(reading, assess(reading), start);
  }

  const form = useSaveForm({
    defaultValues: textOf(start),
    validate: (values) => read(values).fields,
    save,
    onSaved: () => go.backTo('Trends', { type, saved: Date.now(), savedId: start.id }),
  });
  useLeaveGuard(form.hasUnsaved);

  function unfold() {
    const fresh = { ...start, measuredAt: thisMoment() };
    for (const name of ['date', 'time']) form.setValue(name, textOf(fresh)[name]);
    setStart(fresh);
    setUnfolded(true);
  }

  const { reading, fields } = read(useWatch({ control: form.control }));
  const hasNumbers = VITALS[type].fields.every(({ name }) => !fields[name]);
  const assessment = hasNumbers ? assess(reading) : null;
  const { history } = ageOf(
    { measuredAt: reading.measuredAt ?? thisMoment(), ...assessment },
    { now: useNow() },
  );
  return { form, unfolded, unfold, assessment: assessment && { ...assessment, history } };
}
