import { api } from './api';
import { sendFile } from './files';
import { change, listQuery } from './queries';

export const learnersQuery = (id) => listQuery(`/content/${id}/learners`);

export const fetchContent = (id) => api.get(`/content/${id}`);
export const createDraft = (id, kind) => api.post('/content', { id, kind });
export const editContent = (id, changes) => change('patch', `/content/${id}`, changes);
export const publishContent = (id) => change('post', `/content/${id}/publish`);
export const unpublishContent = (id) => change('post', `/content/${id}/unpublish`);
export const deleteContent = (id) => change('delete', `/content/${id}`);
export const uploadCaptions = (id, file) =>
  sendFile(file, { method: 'put', url: `/content/${id}/captions` });
export const removeCaptions = (id) => change('delete', `/content/${id}/captions`);
export const recommendContent = (id, body) =>
  change('post', `/content/${id}/recommendations`, body);
