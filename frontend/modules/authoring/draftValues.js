// The form's values for an item. Key points are typed one to a line.
export const valuesOf = (item) => ({
  title: item?.title ?? '',
  topic: item?.topic ?? 'general',
  tags: [...(item?.tags ?? [])].sort(),
  coverKey: item?.coverKey ?? null,
  keyPoints: item?.keyPoints?.join('\n') ?? '',
  body: item?.body ?? '',
  whatToDo: item?.whatToDo ?? '',
  videoKey: item?.videoKey ?? null,
  lessonIds: item?.lessonIds ?? [],
});

// The same, as the server stores them.
export const fieldsOf = (values) => ({
  title: values.title.trim(),
  topic: values.topic,
  tags: [...values.tags].sort(),
  coverKey: values.coverKey,
  keyPoints: values.keyPoints
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean),
  body: values.body.trim(),
  whatToDo: values.whatToDo.trim(),
  videoKey: values.videoKey,
  lessonIds: values.lessonIds,
});

export const sameValues = (a, b) => JSON.stringify(fieldsOf(a)) === JSON.stringify(fieldsOf(b));
