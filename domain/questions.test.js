import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateQuestion } from './questions.js';

test('a blank question names each missing field', () => {
  const fields = validateQuestion({ title: ' ', body: '\n', imageKeys: Array(10).fill('key') });
  assert.deepEqual(Object.keys(fields), ['channel', 'title', 'body', 'topic', 'imageKeys']);
});
