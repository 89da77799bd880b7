import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { onDialysis, validateDoctorProfile, validatePatientProfile } from './accounts.js';

const now = new Date('2026-06-15T12:00:00Z');
const patient = {
  displayName: '王芳',
  birthYear: 1960,
  sex: 'female',
  stage: 'ckd3',
  disclaimerAccepted: true,
};
const faultsOf = (changes) => Object.keys(validatePatientProfile({ ...patient, ...changes }, now));

test('the stage or the dialysis type can each put a patient on dialysis', () => {
  assert.equal(onDialysis({ stage: 'dialysis', dialysisType: null }), true);
  assert.equal(onDialysis({ stage: 'awaitingTransplant', dialysisType: 'peritoneal' }), true);
  assert.equal(onDialysis({ stage: 'ckd5', dialysisType: 'none' }), false);
});

test('an empty patient profile names each required field', () => {
  assert.deepEqual(Object.keys(validatePatientProfile({}, now)), Object.keys(patient));
});

test('a birth year is accepted only within the last 120 years', () => {
  const property = fc.property(fc.integer({ min: 1850, max: 2100 }), (birthYear) => {
    const expected = birthYear >= 1906 && birthYear <= 2026 ? [] : ['birthYear'];
    assert.deepEqual(faultsOf({ birthYear }), expected);
  });
  fc.assert(property, { seed: 1 });
});

test('a transplant date must be real, past and after birth', () => {
  assert.deepEqual(faultsOf({ transplantDate: '2024-02-29' }), []);
  for (const transplantDate of ['2025-02-29', '2026-07-01', '1959-12-31', 'May 2020']) {
    assert.deepEqual(faultsOf({ transplantDate }), ['transplantDate']);
  }
});

test('a doctor needs a name, hospital, department and licence, but no title or bio', () => {
  const faults = Object.keys(validateDoctorProfile({ displayName: '  ' }));
  assert.deepEqual(faults, ['displayName', 'hospital', 'department', 'licenseFileKey']);
});
