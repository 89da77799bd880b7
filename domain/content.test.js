import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateDraft, validateForPublishing, validateRecommendation } from './content.js';
import { CONTENT_KINDS } from './contentKinds.js';

test('an empty draft can be saved, and publishing names what it lacks', () => {
  const needs = { article: 'body', experience: 'body', video: 'videoKey', course: 'lessonIds' };
  for (const [kind, field] of Object.entries(needs)) {
    assert.deepEqual(validateDraft({ kind }), {});
    assert.deepEqual(Object.keys(validateForPublishing({ kind })), ['title', field]);
  }
});

test('publishing needs a description of each picture and tables that fit a phone', () => {
  const problem = (body) => validateForPublishing({ kind: 'article', title: 'T', body }).body;
  assert.match(problem('![](/files/12345678)'), /Describe each picture/);
  assert.match(problem('|a'.repeat(12)), /at most 8 columns/);
  assert.equal(problem('![A plate](/files/12345678)'), undefined);
});

test('whatever a draft is refused for, publishing is refused for too', () => {
  const text = fc.nat(6000).map((length) => 'a'.repeat(length));
  const item = fc.record({
    kind: fc.constantFrom(...Object.keys(CONTENT_KINDS)),
    title: text,
    body: text,
    whatToDo: text,
    keyPoints: fc.array(text),
    topic: fc.constantFrom('diet', 'constructor', null),
    lessonIds: fc.array(fc.constantFrom('a', 'b')),
  });
  const property = fc.property(item, (draft) => {
    const refused = validateForPublishing(draft);
    for (const [field, sentence] of Object.entries(validateDraft(draft))) {
      assert.equal(refused[field], sentence);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a recommendation needs a patient and a short note', () => {
  const fields = validateRecommendation({ patientIds: [], note: 'a'.repeat(501) });
  assert.deepEqual(Object.keys(fields), ['patientIds', 'note']);
});
