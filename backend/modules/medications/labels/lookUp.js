import { HEART_AND_FLUID_LABELS } from './heartAndFluid.js';
import { OTHER_LABELS } from './others.js';
import { TRANSPLANT_LABELS } from './transplant.js';

export const DRUG_LABELS = [...TRANSPLANT_LABELS, ...HEART_AND_FLUID_LABELS, ...OTHER_LABELS];

const FOUND =
  'A model-written summary of part of a US label, which may not be its latest version. No clinician has checked it, and it is not the full list. Read the leaflet in your box, and ask your doctor before you stop or change a medicine.';
const UNKNOWN =
  'We hold no information on this name. That does not mean it has no warnings. Check the spelling of the English generic name, read the leaflet, or ask your pharmacist.';

/** Whole words only: a near miss could show one drug's warnings under another's name. */
export function lookUpLabels(typed) {
  const folded = typed.normalize('NFKC').toLowerCase();
  const words = folded.split(/[^a-z]+/);
  const labels = DRUG_LABELS.filter(({ name, alsoCalled = [] }) =>
    [name.toLowerCase(), ...alsoCalled].some((known) => words.includes(known)),
  );
  return { labels, notice: labels.length > 0 ? FOUND : UNKNOWN };
}
