// The report form holds text, as typed. These turn stored reports into it and find what to ask.
import { formatLabValue } from '../../../domain/labAssessment.js';
import { readLabItem } from '../../../domain/labReport.js';
import { findSlip } from '../../../domain/labSlips.js';
import { formatNumber, readLabValue } from '../../../domain/numbers.js';
import { today } from '../../services/dates';

const toText = (number) => (number == null ? '' : formatNumber(number, 12));

/** A row with everything but its result. */
export const blankRow = ({ code = null, name, unit = '', refLow, refHigh }) => ({
  code,
  name,
  unit,
  value: '',
  sign: null,
  refLow: toText(refLow),
  refHigh: toText(refHigh),
  confirmed: null,
});

const storedRow = (item) => ({
  ...blankRow(item),
  id: item.id,
  value: toText(item.value),
  sign: item.sign,
  confirmed: formatLabValue(item),
});

export const valuesOf = (report) => ({
  date: report?.date ?? today(),
  hospital: report?.hospital ?? '',
  attachments: report?.attachments ?? [],
  items: report?.items.map(storedRow) ?? [],
});

/** The row as an item, or null until its value and unit can be read. */
export function readableItem(row) {
  const { item, fields } = readLabItem(row);
  return fields.value || fields.unit ? null : item;
}

function commaQuestion(row) {
  const { choices, sign } = readLabValue(row.value);
  return (
    choices && {
      title: `${row.name}: which number is it?`,
      message: `A comma can be read two ways. You typed ${row.value}.`,
      answers: choices.map((value) => ({
        label: `${sign ?? row.sign ?? ''}${value} ${row.unit}`.trim(),
        changes: { value: `${sign ?? ''}${value}` },
      })),
    }
  );
}

function slipQuestion(row) {
  const item = readableItem(row);
  const slip = item && findSlip(item);
  if (!slip || row.confirmed === formatLabValue(item)) return null;
  const typed = formatLabValue(item);
  const other = slip.betterUnit && formatLabValue({ ...item, unit: slip.betterUnit });
  return {
    title: `Is ${item.name} ${typed} right?`,
    message: 'This would be very unusual. Please check the number and the unit on your report.',
    answers: [
      ...(other ? [{ label: `No, it is ${other}`, changes: { unit: slip.betterUnit } }] : []),
      { label: `Yes, it is ${typed}`, changes: { confirmed: typed } },
    ],
  };
}

/** What must be asked before this row is saved: `{ title, message, answers }` or null. */
export const questionAbout = (row) => commaQuestion(row) ?? slipQuestion(row);
