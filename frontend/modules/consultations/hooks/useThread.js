import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { messagesQuery } from '../../../services/consultations';
import { itemsOf } from '../../../services/queries';
import { space } from '../../../theme';

// The messages, oldest first. Each newest one is brought into view from its first line.
export function useThread(consultationId) {
  const query = useInfiniteQuery(messagesQuery(consultationId));
  const screenRef = useRef(null);
  const shownId = useRef(null);
  const messages = itemsOf(query.data).reverse();

  function onMessageLayout({ id }, { nativeEvent: { layout } }) {
    if (id !== messages.at(-1).id || id === shownId.current || layout.height === 0) return;
    const animated = shownId.current !== null;
    shownId.current = id;
    screenRef.current.scrollTo({ y: layout.y - space.xl * 3, animated });
  }
  return { query, messages, screenRef, onMessageLayout };
}
