import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateConsultation, validateMessage } from './consultations.js';

test('a message passes when it has words or a file, within the limits', () => {
  const length = fc.constantFrom(0, 1, 4000, 4001);
  fc.assert(
    fc.property(length, fc.integer({ min: 0, max: 11 }), (characters, files) => {
      const body = ` ${'肾'.repeat(characters)}\n`;
      const fields = validateMessage({ body, attachmentKeys: Array(files).fill('key') });
      const valid = characters + files > 0 && characters <= 4000 && files <= 9;
      assert.equal(Object.keys(fields).length === 0, valid);
    }),
    { seed: 1 },
  );
});

test('a request needs a doctor and a question, even with a file', () => {
  assert.deepEqual(validateConsultation({ question: ' ', attachmentKeys: ['key'] }), {
    doctorId: 'Choose a doctor.',
    question: 'Write your question.',
  });
});
