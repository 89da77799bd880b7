import { useInfiniteQuery } from '@tanstack/react-query';
import { mayAnswer } from '../../../../domain/questions.js';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { answersQuery } from '../../../services/questions';
import { useUser } from '../../../services/session';
import { answerCountLabel } from '../wording';
import { AnswerCard } from './AnswerCard';
import { AnswerForm } from './AnswerForm';
import { QuestionDetail } from './QuestionDetail';

export function Discussion({ question }) {
  const { id, authorId, channel, answerCount, hidden } = question;
  const user = useUser();
  const answers = useInfiniteQuery(answersQuery(id));
  const promise = authorId === user.id ? ' We will tell you when one comes.' : '';
  return (
    <PagedList
      query={answers}
      header={
        <>
          <QuestionDetail question={question} />
          {answerCount > 0 && <Text variant="heading">{answerCountLabel(answerCount)}</Text>}
        </>
      }
      empty={{ icon: 'chat-bubble-outline', message: `No answers yet.${promise}` }}
      renderItem={(answer) => <AnswerCard answer={answer} />}
      footer={!hidden && mayAnswer(user.role, channel) && <AnswerForm questionId={id} />}
    />
  );
}
