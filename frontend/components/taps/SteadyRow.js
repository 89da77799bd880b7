import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { OutcomeCard } from './OutcomeCard';
import { DecideInRow } from './useDecision';
import { ignoreTapsWhile, NOTICE_MS, useSettlingInPlace } from './useSettling';

export const OUTCOME_MS = 1500;

export const sameValues = (one, other) => replaceEqualDeep(one, other) === one;

// `gone`: the list no longer has this item. `behind`: the list is yet to hear of the decision.
function Row({ id, Card, props, hold, release, gone, behind }) {
  const [decision, setDecision] = useState(null);
  const { outcome, height, read } = decision ?? {};
  const { ref, settling } = useSettlingInPlace(NOTICE_MS, outcome);

  const end = useCallback(() => {
    setDecision(null);
    release(id);
  }, [id, release]);

  // The place is held from the tap, since a live event can bring the new list before the reply.
  const decide = useCallback(
    async (result, action) => {
      const place = { height: ref.current.offsetHeight };
      hold(id);
      setDecision(place);
      try {
        const reply = await action();
        setDecision({ ...place, outcome: result });
        return reply;
      } catch (error) {
        end();
        throw error;
      }
    },
    [id, ref, hold, end],
  );

  useEffect(() => {
    if (!outcome) return undefined;
    const timer = setTimeout(() => setDecision((now) => now && { ...now, read: true }), OUTCOME_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  useLayoutEffect(() => {
    if (read && !behind) end();
  }, [read, behind, end]);
  useEffect(() => () => release(id), [id, release]);

  // Settling must not draw the card again.
  const card = useMemo(() => Card && <Card {...props} />, [Card, props]);
  return (
    <View ref={ref} {...ignoreTapsWhile(settling)}>
      {outcome || gone ? (
        <OutcomeCard outcome={outcome} height={height} />
      ) : (
        <DecideInRow value={decide}>{card}</DecideInRow>
      )}
    </View>
  );
}

// A row that moves up makes new objects of all that it passes, so rows are compared by value.
export const SteadyRow = memo(Row, sameValues);
