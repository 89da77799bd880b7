import { CHANNELS } from '../../../../domain/questions.js';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Check } from '../../../components/form/CheckField';
import { Stack } from '../../../components/Layout';
import { NotForEmergencies } from '../../../components/NotForEmergencies';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { WHO_ANSWERS } from '../wording';

export function AskHeader({ isDoctor, channel, setChannel, filtered, setFiltered }) {
  const go = useGo();
  return (
    <Stack>
      <Chips label="Questions for" options={CHANNELS} value={channel} onChange={setChannel} />
      {!isDoctor && (
        <>
          <Text>{WHO_ANSWERS[channel]}</Text>
          <Button
            icon="add"
            label="Ask a question"
            onPress={() => go.to('QuestionForm', { channel })}
          />
          <NotForEmergencies />
        </>
      )}
      <Check
        label={isDoctor ? 'Unanswered only' : 'My questions only'}
        checked={filtered}
        onChange={setFiltered}
      />
    </Stack>
  );
}
