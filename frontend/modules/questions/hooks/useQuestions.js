import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { questionsQuery } from '../../../services/questions';
import { useUser } from '../../../services/session';

// The filter narrows to a patient's own questions, or to those that a doctor could be first to answer.
export function useQuestions() {
  const isDoctor = useUser().role === 'doctor';
  const [channel, setChannel] = useState('specialist');
  const [filtered, setFiltered] = useState(isDoctor);
  const filter = filtered && { [isDoctor ? 'unanswered' : 'mine']: true };
  const query = useInfiniteQuery(questionsQuery({ channel, ...filter }));

  // Other people's posts send no live event, and a tab stays mounted.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return { query, isDoctor, channel, setChannel, filtered, setFiltered };
}
