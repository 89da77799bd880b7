export const ICONS = {
  bp: 'speed',
  heartRate: 'monitor-heart',
  weight: 'monitor-weight',
  urineOutput: 'water-drop',
};

export const HINTS = {
  systolic: 'Top number',
  diastolic: 'Bottom number',
  heartRate: 'Beats per minute, at rest',
  weight: 'In kilograms',
  urineOutput: 'The total for the last 24 hours. Entries are not added up.',
};
