import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { useGo } from '../../../navigation/useGo';
import { deleteLabReport } from '../../../services/labs';

const DELETE_QUESTION = {
  title: 'Delete this report?',
  message: 'Its results and files will be removed. Any alert that it raised will stay.',
  confirmLabel: 'Delete',
  danger: true,
};

export function ReportActions({ report: { id } }) {
  const go = useGo();
  async function remove() {
    await deleteLabReport(id);
    go.backTo('Labs');
  }
  return (
    <Stack>
      <Button
        icon="forum"
        label="Ask a doctor about this report"
        onPress={() => go.to('ConsultationRequest', { labReportId: id })}
      />
      <Button
        variant="outlined"
        icon="edit"
        label="Edit report"
        onPress={() => go.to('LabReportForm', { id })}
      />
      <ActionButton
        variant="danger"
        icon="delete"
        label="Delete report"
        ask={DELETE_QUESTION}
        action={remove}
      />
    </Stack>
  );
}
