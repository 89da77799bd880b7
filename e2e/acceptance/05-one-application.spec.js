import { button, expect, people, test, text } from '../support/app.js';

test('Check 5: with an application pending, another doctor’s page has no apply button', async ({
  open,
}) => {
  const patient = await people.patient();
  const [asked, other] = [await people.doctor(), await people.doctor()];
  const { id } = await patient.must.post('/adviser-applications', { doctorId: asked.id });

  const page = await open(patient, `/doctors/${other.id}`);
  await expect(text(page, `You are waiting for ${asked.displayName} to answer.`)).toBeVisible();
  await expect(button(page, 'Follow')).toBeVisible();
  await expect(button(page, 'Apply for supervision')).toBeHidden();

  await patient.must.post(`/adviser-applications/${id}/withdraw`);
  await expect(button(page, 'Apply for supervision')).toBeVisible();
});
