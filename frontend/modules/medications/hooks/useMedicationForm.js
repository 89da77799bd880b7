import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  describeChange,
  frequencyOf,
  isSameDrug,
  validateMedication,
} from '../../../../domain/medications.js';
import { formatNumber, readDecimal } from '../../../../domain/numbers.js';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { requireConnection } from '../../../services/connection';
import { today } from '../../../services/dates';
import { newId } from '../../../services/ids';
import { addMedication, editMedication } from '../../../services/medications';
import { askNotificationPermission } from '../../../services/notificationPermission';
import { refresh } from '../../../services/queries';
import { useCurrentMedications } from './useCurrentMedications';

// Each time is a field of its own, so that a message can stand beside it.
export const timeField = (index) => `time${index}`;
const timeFields = (times) => Object.fromEntries(times.map((time, n) => [timeField(n), time]));

const toValues = (medication = {}) => ({
  name: medication.name ?? '',
  genericName: medication.genericName ?? '',
  dose: medication.dose ? formatNumber(medication.dose) : '',
  unit: medication.unit ?? '',
  frequency: medication.frequency ?? '',
  ...timeFields([0, 1, 2, 3].map((index) => medication.times?.[index] ?? '')),
  startDate: medication.startDate ?? today(),
  endDate: medication.endDate ?? '',
  reminderOn: medication.reminderOn ?? true,
  overlap: '',
});

export const timeCount = (frequency) => frequencyOf(frequency)?.usualTimes.length ?? 0;

function toMedication(values) {
  const { name, genericName, unit, frequency, startDate, endDate, reminderOn } = values;
  return {
    ...{ name, genericName, unit, frequency, startDate, reminderOn },
    dose: readDecimal(values.dose).value,
    times: Array.from({ length: timeCount(frequency) }, (_, index) => values[timeField(index)]),
    endDate: endDate || null,
  };
}

function problemsOf(values) {
  const { times, ...problems } = validateMedication(toMedication(values));
  const { error } = readDecimal(values.dose);
  if (error) problems.dose = /below zero/.test(error) ? problems.dose : error;
  if (times) problems[timeField(timeCount(values.frequency) - 1)] = times;
  return problems;
}

// Edits `existing`, or adds an item. `replaced` is the patient's own entry that an order takes over.
export function useMedicationForm({ existing, replaced, patientId }) {
  const go = useGo();
  const [id] = useState(newId);
  const createOnce = useCreateOnce();
  // The version that the form was filled from, so that a change made meanwhile is not overwritten.
  const [base, setBase] = useState(existing);
  const { medications = [] } = useCurrentMedications(patientId);

  const overlapsOf = (names) =>
    existing
      ? []
      : medications.filter(
          (other) => other.id !== id && (other.id === replaced?.id || isSameDrug(other, names)),
        );
  const replaceableOf = (names) =>
    patientId ? overlapsOf(names).filter(({ source }) => source === 'self') : [];

  async function saveEdit(values) {
    try {
      return await editMedication(base, toMedication(values));
    } catch (error) {
      // The live feed may have missed the change, and without it no retry could succeed.
      if (error.status === 409) refresh(['medications']);
      throw error;
    }
  }

  const form = useSaveForm({
    defaultValues: replaced ? { ...toValues(replaced), overlap: 'replace' } : toValues(existing),
    validate: (values) => ({
      ...problemsOf(values),
      ...(overlapsOf(values).length > 0 &&
        !values.overlap && {
          overlap:
            replaceableOf(values).length > 0
              ? 'Choose before you save.'
              : 'If you mean this, tap the button above. If not, go back.',
        }),
    }),
    async save(values) {
      requireConnection('Saving a medicine');
      if (existing) return saveEdit(values);
      const replacing = values.overlap === 'replace' ? replaceableOf(values) : [];
      const replacesIds = replacing.map((other) => other.id);
      return createOnce(
        () => addMedication({ ...toMedication(values), id, patientId, replacesIds }),
        (stored) => editMedication(stored, toMedication(values)),
      );
    },
    onSaved({ reminderOn }) {
      if (reminderOn && !patientId) askNotificationPermission();
      go.backTo('Medications', { patientId });
    },
  });
  useLeaveGuard(form.hasUnsaved);

  const [name, genericName, frequency] = useWatch({
    control: form.control,
    name: ['name', 'genericName', 'frequency'],
  });

  const isStale = existing?.version > base?.version && !form.formState.isSubmitting;

  return {
    form,
    frequency,
    labelName: genericName.trim() || name.trim(),
    overlaps: overlapsOf({ name, genericName }),
    replaceable: replaceableOf({ name, genericName }),
    changesMeanwhile: isStale ? describeChange({ before: base, after: existing }) : null,
    startFromLatest() {
      setBase(existing);
      form.reset(toValues(existing));
    },
    // A different number of doses a day starts from the usual times for it.
    fillTimes(chosen) {
      const { usualTimes } = frequencyOf(chosen);
      if (timeCount(frequency) === usualTimes.length) return;
      for (const [field, time] of Object.entries(timeFields(usualTimes)))
        form.setValue(field, time, {
          shouldDirty: true,
          shouldValidate: form.formState.isSubmitted,
        });
    },
  };
}
