import { useFieldArray } from 'react-hook-form';
import { LAB_LIMITS } from '../../../../domain/labReport.js';
import { testKeyOf } from '../../../../domain/labTrend.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { blankRow } from '../formValues';
import { useEarlierResults } from '../hooks/useEarlierResults';
import { useReportForm } from '../hooks/useReportForm';
import { ItemFields } from './ItemFields';
import { SaveSection } from './SaveSection';
import { TestPicker } from './TestPicker';
import { CriticalWarnings, RowWarning, WarningsProvider } from './Warnings';

function QuestionDialog({ title, message, answers, onAnswer, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      {answers.map(({ label, changes }) => (
        <Button key={label} variant="outlined" label={label} onPress={() => onAnswer(changes)} />
      ))}
      <Button variant="text" label="Go back and change it" onPress={onClose} />
    </Dialog>
  );
}

export function ReportForm({ stored, screenRef }) {
  const { form, question } = useReportForm(stored);
  const { lastReport, lastUnitOf, latestDateOf, creatinineHistory } = useEarlierResults(stored?.id);
  const rows = useFieldArray({ control: form.control, name: 'items', keyName: 'key' });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  // Once Save has been pressed, the patient is looking there, so the full warning moves beside it.
  const triedToSave = isSubmitting || isSubmitted;

  const added = rows.fields.map(testKeyOf);
  const repeatable = lastReport?.items.filter(({ testKey }) => !added.includes(testKey)) ?? [];
  const append = (items) =>
    rows.append(items.map(blankRow), { focusName: `items.${added.length}.value` });

  function repeatLastReport() {
    if (!form.getValues('hospital')) form.setValue('hospital', lastReport.hospital ?? '');
    append(repeatable);
  }

  return (
    <WarningsProvider
      form={form}
      stored={stored}
      creatinineHistory={creatinineHistory}
      latestDateOf={latestDateOf}
      isSending={isSubmitting || Boolean(form.failure)}
    >
      <Card>
        <DateField form={form} name="date" label="Date of the test" />
        <TextField
          form={form}
          name="hospital"
          label="Hospital (optional)"
          icon="local-hospital"
          maxLength={LAB_LIMITS.hospital}
        />
      </Card>
      {!stored && repeatable.length > 0 && (
        <Button
          variant="outlined"
          icon="replay"
          label="Same tests as last time"
          onPress={repeatLastReport}
        />
      )}
      {rows.fields.map((row, index) => (
        <ItemFields
          key={row.key}
          form={form}
          path={`items.${index}`}
          initial={row}
          lastUnitOf={lastUnitOf}
          onRemove={() => rows.remove(index)}
          onNext={() => form.setFocus(`items.${index + 1}.value`)}
        >
          <RowWarning index={index} brief={triedToSave} />
        </ItemFields>
      ))}
      <TestPicker
        addedCodes={added}
        error={(errors.items?.root ?? errors.items)?.message}
        onPick={({ code, name, defaultUnit }) =>
          append([{ code, name, unit: lastUnitOf(code) ?? defaultUnit }])
        }
      />
      <Card>
        <AttachmentsField
          form={form}
          name="attachments"
          label="Photos or PDFs (optional)"
          hint="Only the results that you type are checked for critical values."
        />
      </Card>
      <SaveSection form={form} screenRef={screenRef}>
        {triedToSave && <CriticalWarnings />}
      </SaveSection>
      {question && <QuestionDialog {...question} />}
    </WarningsProvider>
  );
}
