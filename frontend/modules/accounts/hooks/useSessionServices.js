import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { meQuery, syncTimeZone } from '../../../services/accounts';
import { onOnline } from '../../../services/connection';
import { clearTraces, wipeUserData } from '../../../services/deviceData';
import { onForeground, onSuspend } from '../../../services/foreground';
import { followLiveUpdates } from '../../../services/liveUpdates';
import { flushOutbox, openOutbox } from '../../../services/outbox';
import { pushChannel } from '../../../services/pushChannel';
import { queryClient, refresh } from '../../../services/queries';
import { keepQueriesOnDevice } from '../../../services/queryStorage';
import { rememberUser, useSession, useUser } from '../../../services/session';

// Runs what lasts as long as a session. Returns true once screens may use the outbox.
export function useSessionServices() {
  const { id, role } = useUser();
  const [started, setStarted] = useState(false);
  const { data: me, dataUpdatedAt } = useQuery(meQuery());

  useEffect(() => {
    if (!me) return;
    // Both are tried again at the next read of /me, which follows every return to the app.
    rememberUser(me)
      .then(syncTimeZone)
      .catch(() => {});
  }, [me, dataUpdatedAt]);

  useEffect(() => {
    function resume() {
      pushChannel.wake();
      flushOutbox();
    }
    // An expired session leaves its data behind, in case the same person returns.
    wipeUserData({ except: id });
    if (useSession.getState().followsSomeoneElse) clearTraces();
    const stops = [
      openOutbox(id),
      followLiveUpdates(),
      onOnline(resume),
      onSuspend(pushChannel.rest),
      onForeground(resume),
      onForeground(() => refresh()),
    ];
    setStarted(true);
    return () => {
      stops.forEach((stop) => stop());
      queryClient.clear();
    };
  }, [id]);

  useEffect(() => (role === 'patient' ? keepQueriesOnDevice() : undefined), [role]);

  return started;
}
