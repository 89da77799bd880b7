import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { roundTo } from '../../domain/numbers.js';
import { bp, hoursAgo, vital } from '../../testing/readings.js';

// Each pair is where a made-up person's figure starts and where it has drifted to by today.
const COURSES = {
  patient: {
    days: 365,
    systolic: [134, 146],
    diastolic: [80, 86],
    pulse: [72, 76],
    kg: [68.2, 70.4],
    urine: [1650, 1300],
  },
  dialysisPatient: {
    days: 90,
    systolic: [150, 144],
    diastolic: [82, 78],
    pulse: [80, 78],
    kg: [78.5, 77.6],
    urine: [350, 250],
  },
  transplantPatient: {
    days: 90,
    systolic: [128, 122],
    diastolic: [80, 77],
    pulse: [70, 68],
    kg: [57.5, 58.6],
    urine: [2100, 2000],
  },
};
const NOTES = { 3: 'Ankles a little swollen', 12: 'Slept badly', 26: 'Salty meal last night' };

// Scatter between -1 and 1 that is the same on every run.
const scatter = (day, salt) => (Math.sin(day * 12.9898 + salt * 78.233) * 43758.5453) % 1;

function readingsOn(daysAgo, course) {
  const at = (hours) =>
    set(subDays(new Date(), daysAgo), {
      hours,
      minutes: Math.round(25 + 20 * scatter(daysAgo, hours)),
    }).toISOString();
  const figure = ([from, to], spread, salt, decimals = 0) => {
    const wander = 0.5 * Math.sin(daysAgo / 9) + 0.5 * scatter(daysAgo, salt);
    return roundTo(to + ((from - to) * daysAgo) / course.days + spread * wander, decimals);
  };
  const pressure = (hour) =>
    bp(figure(course.systolic, 11, hour), figure(course.diastolic, 6, hour + 1), at(hour));
  return [
    { ...pressure(7), note: NOTES[daysAgo] },
    vital('heartRate', figure(course.pulse, 7, 2), at(7)),
    vital('weight', figure(course.kg, 0.7, 3, 1), at(6)),
    daysAgo % 3 === 0
      ? vital('urineOutput', 10 * Math.round(figure(course.urine, 200, 4) / 10), at(8))
      : pressure(20),
  ];
}

export default async function addVitals(cast) {
  const cutOff = hoursAgo(1);
  for (const [name, course] of Object.entries(COURSES)) {
    for (let daysAgo = course.days; daysAgo >= 0; daysAgo -= 1) {
      const readings = readingsOn(daysAgo, course).filter(({ measuredAt }) => measuredAt < cutOff);
      await Promise.all(readings.map((reading) => cast[name].must.post('/vitals', reading)));
    }
  }
  await cast.patient.must.post('/vitals', vital('heartRate', 88, hoursAgo(0.3)));
  await cast.patient.must.post('/vitals', {
    ...bp(184, 102, hoursAgo(0.3)),
    note: 'Headache since waking',
  });
}
