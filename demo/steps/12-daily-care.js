// Model-written sample data. The doses are not advice.
import { frequencyOf } from '../../domain/medications.js';
import { daysFromNow } from '../../testing/dailyCare.js';

const ORDERS = {
  patient: [
    ['Amlodipine', 5, 'qd'],
    ['Furosemide', 40, 'qd'],
    ['Atorvastatin', 20, 'qd'],
  ],
  dialysisPatient: [['Sevelamer', 800, 'tid']],
  transplantPatient: [
    ['Tacrolimus', 2, 'bid'],
    ['Mycophenolate', 500, 'bid'],
  ],
};
const HISTORY = {
  patient: [
    ['diagnosis', '2018-04-12', 'Chronic kidney disease found'],
    ['biopsy', '2019-02-20', 'Kidney biopsy'],
    ['hospitalization', '2023-11-03', 'Four nights for a chest infection'],
  ],
  dialysisPatient: [
    ['surgery', '2022-06-08', 'Fistula made'],
    ['dialysisStart', '2022-09-19', 'Started haemodialysis'],
  ],
  transplantPatient: [['transplant', '2024-05-14', 'Kidney from my brother']],
};

async function addMedicines(cast) {
  const startDate = daysFromNow(-60);
  for (const [who, orders] of Object.entries(ORDERS)) {
    for (const [name, dose, frequency] of orders) {
      const times = frequencyOf(frequency).usualTimes;
      const order = {
        name,
        dose,
        unit: 'mg',
        frequency,
        times,
        startDate,
        patientId: cast[who].id,
      };
      const { id, version } = await cast.doctor.must.post('/medications', order);
      if (name === 'Tacrolimus')
        await cast.doctor.must.patch(`/medications/${id}`, { version, dose: 1.5 });
    }
  }
  const own = { name: 'Paracetamol', dose: 500, unit: 'mg', frequency: 'asNeeded', startDate };
  await cast.patient.must.post('/medications', own);
}

async function addSessions({ must }, firstDay, location) {
  const add = (week) =>
    must.post('/schedule', { date: daysFromNow(firstDay + 7 * week), period: 'am', location });
  return Promise.all([0, 1, 2].map(add));
}

export default async function addDailyCare(cast) {
  await addMedicines(cast);
  for (const [who, events] of Object.entries(HISTORY)) {
    for (const [kind, date, title] of events)
      await cast[who].must.post('/history', { kind, date, title });
  }
  const [, moved, cancelled] = await addSessions(cast.doctor, 2, 'Kidney clinic, room 4');
  await cast.doctor.must.patch(`/schedule/${moved.id}`, { period: 'pm' });
  await cast.doctor.must.post(`/schedule/${cancelled.id}/cancel`);
  await addSessions(cast.otherDoctor, 4, 'Transplant clinic, second floor');
}
