import { primary, required, userReference } from '../columns.js';

const itemReference = (column) => column.notNull().references('content.id').onDelete('cascade');
const startsAtZero = (column) => column.notNull().defaultTo(0);

export async function up({ schema }) {
  const index = (name, table, columns) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  // The long texts come last, so that SQLite can list rows without reading them.
  await schema
    .createTable('content')
    .addColumn('id', 'text', primary)
    .addColumn('authorId', 'text', userReference)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('coverKey', 'text')
    .addColumn('videoKey', 'text')
    .addColumn('length', 'double precision', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('hidden', 'integer', startsAtZero)
    .addColumn('reported', 'integer', startsAtZero)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('firstPublishedAt', 'text')
    .addColumn('publishedAt', 'text')
    .addColumn('editedAt', 'text')
    .addColumn('summary', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('keyPoints', 'text', required)
    .addColumn('whatToDo', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('cues', 'text', required)
    .execute();
  await index('contentByDate', 'content', ['publishedAt', 'id']);
  await index('contentByAuthor', 'content', ['authorId', 'publishedAt', 'id']);
  await index('contentByKind', 'content', ['kind', 'publishedAt', 'id']);
  await index('contentByTopic', 'content', ['topic', 'publishedAt', 'id']);
  await index('contentByLastSave', 'content', ['authorId', 'updatedAt', 'id']);

  await schema
    .createTable('contentTags')
    .addColumn('contentId', 'text', itemReference)
    .addColumn('tag', 'text', required)
    .addPrimaryKeyConstraint('contentTagsKey', ['contentId', 'tag'])
    .execute();

  await schema
    .createTable('contentLessons')
    .addColumn('courseId', 'text', itemReference)
    .addColumn('lessonId', 'text', itemReference)
    .addColumn('place', 'integer', required)
    .addPrimaryKeyConstraint('contentLessonsKey', ['courseId', 'lessonId'])
    .execute();
  await index('coursesOfLesson', 'contentLessons', ['lessonId']);

  await schema
    .createTable('contentProgress')
    .addColumn('userId', 'text', userReference)
    .addColumn('contentId', 'text', itemReference)
    .addColumn('position', 'double precision', required)
    .addColumn('at', 'text')
    .addColumn('finished', 'integer', required)
    .addColumn('understoodAt', 'text')
    .addColumn('askedAt', 'text')
    .addColumn('touchedAt', 'text', required)
    .addColumn('watched', 'text', required)
    .addPrimaryKeyConstraint('contentProgressKey', ['userId', 'contentId'])
    .execute();
  await index('progressOfItem', 'contentProgress', ['contentId']);
  await index('progressByRecency', 'contentProgress', ['userId', 'touchedAt']);

  await schema
    .createTable('contentSaves')
    .addColumn('userId', 'text', userReference)
    .addColumn('contentId', 'text', itemReference)
    .addColumn('savedAt', 'text', required)
    .addPrimaryKeyConstraint('contentSavesKey', ['userId', 'contentId'])
    .execute();
  await index('savesOfItem', 'contentSaves', ['contentId']);

  await schema
    .createTable('contentRecommendations')
    .addColumn('userId', 'text', userReference)
    .addColumn('contentId', 'text', itemReference)
    .addColumn('doctorId', 'text', userReference)
    .addColumn('note', 'text', required)
    .addColumn('recommendedAt', 'text', required)
    .addPrimaryKeyConstraint('contentRecommendationsKey', ['userId', 'contentId'])
    .execute();
  await index('recommendationsOfItem', 'contentRecommendations', ['contentId']);
}
