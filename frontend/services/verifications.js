import { change, listQuery } from './queries';

export const verificationsQuery = (state, q) => listQuery('/moderation/doctors', { state, q });

// `submittedAt` lets the server refuse a decision about details that have since changed.
export const decideVerification = ({ id, submittedAt }, decision) =>
  change('post', `/moderation/doctors/${id}/verification`, { ...decision, submittedAt });
