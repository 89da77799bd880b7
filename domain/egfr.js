import { onDialysis } from './accounts.js';
import { labTest } from './labCatalog.js';

/** A curve of its own, kept apart from the catalog's `egfr`, which is what a lab reported. */
export const CALCULATED_EGFR = {
  code: 'egfr_calculated',
  name: 'Calculated eGFR',
  unit: labTest('egfr').defaultUnit,
};

const MICROMOLES_PER_MG_DL = labTest('creatinine').factors['mg/dL'];
const ADULT_AGE = 18;

const CKD_EPI_2021 = {
  female: { kappa: 0.7, alpha: -0.241, scale: 1.012 },
  male: { kappa: 0.9, alpha: -0.302, scale: 1 },
};

const CATEGORIES = Object.entries({ G1: 90, G2: 60, G3a: 45, G3b: 30, G4: 15, G5: 0 });

export function egfrCategory(value) {
  return CATEGORIES.find(([, lowest]) => Math.round(value) >= lowest)[0];
}

/** `{ value, category }` for a creatinine result, or null where the equation does not hold. */
export function calculateEgfr({ date, standardValue, sign }, profile) {
  const terms = CKD_EPI_2021[profile?.sex];
  if (!terms || sign || standardValue <= 0 || onDialysis(profile)) return null;
  const age = Number(date.slice(0, 4)) - profile.birthYear;
  if (age < ADULT_AGE) return null;

  const ratio = standardValue / MICROMOLES_PER_MG_DL / terms.kappa;
  const exact =
    142 * Math.min(ratio, 1) ** terms.alpha * Math.max(ratio, 1) ** -1.2 * 0.9938 ** age;
  const value = Math.round(exact * terms.scale);
  return { value, category: egfrCategory(value) };
}
