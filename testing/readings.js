// Bodies for POST /vitals.

export const hoursAgo = (hours, now = Date.now()) =>
  new Date(now - hours * 3_600_000).toISOString();

export const bp = (systolic, diastolic, measuredAt = hoursAgo(0)) => ({
  type: 'bp',
  systolic,
  diastolic,
  measuredAt,
});

export const vital = (type, value, measuredAt = hoursAgo(0)) => ({ type, value, measuredAt });
