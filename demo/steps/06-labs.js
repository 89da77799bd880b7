import { labTest } from '../../domain/labCatalog.js';
import { addReport, labItem } from '../../testing/labs.js';

const MONTHS = 12;

// Made-up results: [a year ago, now, wobble, decimals], in each test's default unit.
const PANELS = {
  patient: {
    creatinine: [188, 236, 7, 0],
    urea: [14.2, 18.9, 0.9, 1],
    potassium: [4.6, 5.2, 0.3, 1],
    sodium: [140, 139, 2, 0],
    bicarbonate: [24, 22, 1, 0],
    phosphate: [1.28, 1.48, 0.08, 2],
    hemoglobin: [116, 106, 3, 0],
  },
  dialysisPatient: {
    creatinine: [790, 840, 45, 0],
    urea: [22.5, 21, 2.4, 1],
    potassium: [5.1, 5.5, 0.35, 1],
    calcium: [2.24, 2.31, 0.06, 2],
    phosphate: [1.95, 1.68, 0.15, 2],
    pth: [44, 33, 4, 1],
    hemoglobin: [99, 111, 4, 0],
  },
  transplantPatient: {
    creatinine: [98, 103, 5, 0],
    potassium: [4.3, 4.4, 0.2, 1],
    hemoglobin: [121, 130, 3, 0],
    wbc: [6.2, 5.7, 0.7, 1],
    tacrolimus: [7.9, 6.3, 0.8, 1],
  },
};

function valueIn(month, code, [first, last, wobble, decimals]) {
  const drift = first + ((last - first) * month) / MONTHS;
  const phase = labTest(code).name.length;
  return Number((drift + wobble * Math.sin(month * 2.1 + phase)).toFixed(decimals));
}

export default async function addLabs(cast) {
  for (const [name, panel] of Object.entries(PANELS)) {
    for (let month = 0; month <= MONTHS; month += 1) {
      const items = Object.entries(panel).map(([code, course]) =>
        labItem(code, valueIn(month, code, course)),
      );
      const hospital = cast.doctor.profile.hospital;
      await addReport(cast[name], 3 + (MONTHS - month) * 30, items, { hospital });
    }
  }
  await addReport(cast.dialysisPatient, 1, [labItem('potassium', 6.2)], {
    hospital: 'Exampleton Dialysis Unit',
  });
}
