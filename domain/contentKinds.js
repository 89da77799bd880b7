export const CONTENT_KINDS = {
  article: 'Article',
  video: 'Video',
  course: 'Course',
  experience: 'Patient story',
};

export const DOCTOR_KINDS = ['article', 'video', 'course'];
export const LESSON_KINDS = ['article', 'video'];

export const TOPICS = {
  general: 'Kidney basics',
  diet: 'Food and drink',
  bloodPressure: 'Blood pressure',
  tests: 'Test results',
  medicines: 'Medicines',
  dialysis: 'Dialysis',
  transplant: 'Transplant',
  living: 'Daily life',
};
