import { useInfiniteQuery } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { itemsOf } from '../../../services/queries';
import { verificationsQuery } from '../../../services/verifications';

export function UnreachableDoctors({ onShow }) {
  const doctors = itemsOf(useInfiniteQuery(verificationsQuery('unreachable')).data);
  if (doctors.length === 0) return null;
  const who = doctors.length === 1 ? doctors[0].displayName : 'several doctors';
  return (
    <Notice
      tone="error"
      title={`Alert messages are not reaching ${who}`}
      message="Ring their hospital, and tell whoever runs the app."
    >
      {onShow && <Button variant="outlined" label="Show who" onPress={onShow} />}
    </Notice>
  );
}
