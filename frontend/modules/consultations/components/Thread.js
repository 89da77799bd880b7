import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { NotForEmergencies } from '../../../components/NotForEmergencies';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ShowMore } from '../../../components/ShowMore';
import { closeConsultation } from '../../../services/consultations';
import { useUser } from '../../../services/session';
import { useThread } from '../hooks/useThread';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { RequestCard } from './RequestCard';

const CLOSE_QUESTION = {
  title: 'Close this consultation?',
  message: 'You can both still read it, but neither of you can add to it.',
};

export function Thread({ consultation }) {
  const { id, state } = consultation;
  const { query, messages, screenRef, onMessageLayout } = useThread(id);
  const { role } = useUser();
  return (
    <Screen ref={screenRef}>
      <RequestCard consultation={consultation} />
      <ShowMore query={query} label="Show earlier messages" />
      <QueryState query={query}>
        {() =>
          messages.map((message) => (
            <View key={message.id} onLayout={(event) => onMessageLayout(message, event)}>
              <MessageBubble message={message} consultation={consultation} />
            </View>
          ))
        }
      </QueryState>
      <Composer consultation={consultation} />
      {role === 'patient' && <NotForEmergencies />}
      {state !== 'closed' && (
        <ActionButton
          variant="text"
          label="Close consultation"
          ask={CLOSE_QUESTION}
          action={() => closeConsultation(id)}
        />
      )}
    </Screen>
  );
}
