import { readFileSync } from 'node:fs';

export async function publishItem(author, fields) {
  const defaults = { kind: 'article', title: 'Less salt', body: 'One.\n\nTwo.\n\nThree.\n\nFour.' };
  const { id } = await author.must.post('/content', { ...defaults, ...fields });
  return author.must.post(`/content/${id}/publish`);
}

export async function readyVideo(doctor, path) {
  const upload = { path: '/videos', name: 'lesson.mp4', bytes: readFileSync(path) };
  let video = await doctor.must.upload(upload);
  while (video.state === 'processing') {
    await new Promise((resolve) => setTimeout(resolve, 100));
    video = await doctor.must.get(`/videos/${video.key}`);
  }
  return video;
}
