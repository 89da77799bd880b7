// Drawn covers, by topic: a pale sky, two hills and the ink of the icon.
export const coverColors = {
  general: { sky: '#F9E0D6', far: '#F0B7A4', near: '#E07A5F', ink: '#690B22' },
  diet: { sky: '#EDF3DC', far: '#C6DBA2', near: '#85B06B', ink: '#1B4D3E' },
  bloodPressure: { sky: '#F9E1E3', far: '#EBB0B8', near: '#C4697B', ink: '#690B22' },
  tests: { sky: '#E2EEF0', far: '#AFD2D6', near: '#63A3AB', ink: '#17474D' },
  medicines: { sky: '#EFE5F1', far: '#D3BADB', near: '#A47FB3', ink: '#4C2659' },
  dialysis: { sky: '#E1EAF5', far: '#B1C8E6', near: '#7199CB', ink: '#1D3D66' },
  transplant: { sky: '#E0F0E7', far: '#A9D3BD', near: '#5B9F80', ink: '#1B4D3E' },
  living: { sky: '#FCEFD2', far: '#F3D48E', near: '#DFA845', ink: '#6B4200' },
};
