// The params that the walk opens a route with, once for each. A route not named here gets none.
export function stopsFor(role, cast) {
  const idOf = (name) => ({ id: cast[name].id });
  const whose = role === 'doctor' ? { patientId: cast.patient.id } : {};
  const shared = {
    Consultation: [idOf('consultation')],
    Content: ['article', 'video', 'course'].map(idOf),
    Doctor: [idOf('doctor')],
    History: [whose],
    LabReport: [idOf('labReport')],
    Labs: [whose],
    LabTrend: [{ code: 'potassium', ...whose }],
    Medication: [idOf('order')],
    Medications: [whose],
    Question: [idOf('question')],
    Trends: [whose],
  };
  const own = {
    patient: {
      HistoryForm: [idOf('event')],
      LabReportForm: [{}, idOf('labReport')],
      MedicationForm: [idOf('medicine')],
      VitalEntry: [{}, { type: 'bp', ...idOf('reading') }],
    },
    doctor: {
      Content: [idOf('article')],
      ContentEditor: ['article', 'video', 'course'].map(idOf),
      Learners: [idOf('article')],
      MedicationForm: [{ replacesId: cast.medicine.id }],
      Patient: [whose],
      Recommend: [{ contentId: cast.article.id }],
      SessionForm: [idOf('session')],
    },
    moderator: { Content: [idOf('article')] },
  };
  return { ...shared, ...own[role] };
}
