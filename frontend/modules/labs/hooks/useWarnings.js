import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { assessLabItems } from '../../../../domain/labAssessment.js';
import { useUser } from '../../../services/session';
import { questionAbout, readableItem } from '../formValues';
import { ageOfResult, isAlreadyStored } from '../newAlert';

// On the way to 250, platelets pass through a critical 25.
const TYPING_PAUSE_MS = 900;

function useIsTyping(rows) {
  const typed = rows.map(({ value }) => value).join('\n');
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const settledValues = settled.split('\n');
  return (row) => !settledValues.includes(row.value);
}

/** For each row, the server's own verdict reached on the phone, or null when there is nothing to say. */
export function useWarnings({ form, stored, creatinineHistory, latestDateOf, isSending }) {
  const { patientProfile } = useUser();
  const [date, rows] = useWatch({ control: form.control, name: ['date', 'items'] });
  const isTyping = useIsTyping(rows);
  const items = rows.map((row) => (questionAbout(row) ? null : readableItem(row)));
  const readable = items.filter(Boolean);
  const verdicts = assessLabItems({ date, items: readable }, patientProfile, creatinineHistory);

  return items.map((item, row) => {
    if (!item || (isTyping(rows[row]) && !isSending)) return null;
    if (date === stored?.date && isAlreadyStored(item, stored)) return null;
    const verdict = verdicts[readable.indexOf(item)];
    if (verdict.level === 'none') return null;
    const age = ageOfResult(date, latestDateOf(item.code));
    return { ...verdict, ...age, measuredAt: age.pastResult ? date : null, unsent: true };
  });
}
