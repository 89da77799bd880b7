import { primary, required, userReference } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('questions')
    .addColumn('id', 'text', primary)
    .addColumn('authorId', 'text', userReference)
    .addColumn('channel', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('answerCount', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('answers')
    .addColumn('id', 'text', primary)
    .addColumn('questionId', 'text', (column) => column.notNull().references('questions.id'))
    .addColumn('authorId', 'text', userReference)
    .addColumn('body', 'text', required)
    .addColumn('helpfulCount', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('helpfulVotes')
    .addColumn('userId', 'text', userReference)
    .addColumn('answerId', 'text', (column) => column.notNull().references('answers.id'))
    .addPrimaryKeyConstraint('helpfulVotesKey', ['userId', 'answerId'])
    .execute();

  for (const [name, table, columns] of [
    ['questionsInChannel', 'questions', ['channel']],
    ['questionsByAnswerCount', 'questions', ['channel', 'answerCount']],
    ['questionsOfAuthor', 'questions', ['authorId', 'channel']],
    ['answersToQuestion', 'answers', ['questionId']],
  ]) {
    await schema
      .createIndex(name)
      .on(table)
      .columns([...columns, 'createdAt', 'id'])
      .execute();
  }
}
