export async function up(db) {
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  async function copyFromItem(table, name) {
    await db.schema.alterTable(table).addColumn(name, 'text').execute();
    const ofItem = (eb) => eb.selectFrom('content').select(name).whereRef('id', '=', 'contentId');
    await db.updateTable(table).set(name, ofItem).execute();
  }

  // A tag's list becomes one index range.
  await copyFromItem('contentTags', 'authorId');
  await copyFromItem('contentTags', 'publishedAt');
  await index('tagsByDate', 'contentTags', ['tag', 'publishedAt']);
  await index('tagsByAuthor', 'contentTags', ['tag', 'authorId', 'publishedAt']);

  await index('contentByAuthorAndKind', 'content', ['authorId', 'kind', 'publishedAt', 'id']);
  await index('contentByAuthorAndTopic', 'content', ['authorId', 'topic', 'publishedAt', 'id']);
  await index('savesByDate', 'contentSaves', ['userId', 'savedAt']);
  await index('recommendationsByDate', 'contentRecommendations', ['userId', 'recommendedAt']);
  await index('patientsByName', 'patientProfiles', ['adviserDoctorId', 'sortName', 'userId']);

  // The unread count needs only these two indexes.
  await copyFromItem('contentProgress', 'authorId');
  await index('progressByAuthor', 'contentProgress', ['userId', 'authorId']);
  await db.schema.dropIndex('contentByAuthor').execute();
  await index('contentByAuthor', 'content', ['authorId', 'publishedAt', 'id', 'hidden']);
}
