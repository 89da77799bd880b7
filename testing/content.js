export async function publishItem(author, fields) {
  const defaults = { kind: 'article', title: 'Less salt', body: 'One.\n\nTwo.\n\nThree.\n\nFour.' };
  const { id } = await author.must.post('/content', { ...defaults, ...fields });
  return author.must.post(`/content/${id}/publish`);
}
