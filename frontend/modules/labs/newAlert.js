import { ageOf } from '../../../domain/alerts.js';
import { assessLabItem, formatLabValue } from '../../../domain/labAssessment.js';
import { today } from '../../services/dates';

export const ageOfResult = (date, latestDate) =>
  ageOf({ measuredAt: date, latestAt: latestDate }, { today: today() });

export const isAlreadyStored = (item, stored) =>
  stored?.items.some(
    (each) =>
      each.id === item.id &&
      each.code === item.code &&
      formatLabValue(each) === formatLabValue(item),
  );

/** The most urgent critical result that a save has just added or changed. */
export function newCriticalItem(saved, before) {
  const items = saved.items.filter((item) => item.critical && !isAlreadyStored(item, before));
  return items.find((item) => assessLabItem(item, saved).emergency) ?? items[0];
}

/** That result's alert, as far as the saved report tells it. */
export function alertFor(report, itemId, latestDateOf) {
  const item = report?.items.find(({ id }) => id === itemId);
  if (!item) return null;
  const { summary, emergency } = assessLabItem(item, report);
  return {
    onPhone: true,
    state: 'open',
    sourceId: itemId,
    summary,
    emergency,
    measuredAt: report.date,
    ...ageOfResult(report.date, latestDateOf(item.code)),
  };
}
