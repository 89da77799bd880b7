import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { isEmail } from '../modules/accounts/identity.js';
import { mailRelay, RelayError, smsRelay } from './relays.js';

export const PRIORITY = { someoneWaits: 2, emergency: 1, ordinary: 0 };

const AT_ONCE = 4;
// A message that takes longer goes on by itself, so that one recipient cannot hold up the rest.
const TURN_MS = 1000;
const TRIES_WHEN_BUSY = 4;
const LONGEST_PAUSE_MS = 3000;
// The app gives up on a request after 15 seconds.
const LONGEST_PERSONAL_WAIT_MS = 13_000;

/** Hands messages to a relay a few at a time, by priority, and pauses when it says it is busy. */
function inTurn(relay, relayTimeoutMs) {
  const queue = new PQueue({ concurrency: AT_ONCE });
  let resumption;

  function pauseIfBusy({ pauseMs }) {
    if (!pauseMs || resumption) return;
    queue.pause();
    // One at a time from here, so that the backlog cannot beat what is urgent to a scarce place.
    queue.concurrency = 1;
    queue.onIdle().then(() => (queue.concurrency = AT_ONCE));
    resumption = sleep(Math.min(pauseMs, LONGEST_PAUSE_MS)).then(() => {
      resumption = null;
      queue.start();
    });
  }

  return async function send(to, message, priority, triesLeft = TRIES_WHEN_BUSY) {
    const longestMs = priority === PRIORITY.someoneWaits ? LONGEST_PERSONAL_WAIT_MS : Infinity;
    let sending;
    function takeTurn() {
      sending = relay(to, message, Math.min(relayTimeoutMs, longestMs));
      return Promise.race([sending.catch(pauseIfBusy), sleep(TURN_MS, null, { ref: false })]);
    }
    await queue.add(takeTurn, { priority });
    await sending.catch((error) => {
      if (!error.pauseMs || triesLeft === 1) throw error;
      return send(to, message, priority, triesLeft - 1);
    });
  };
}

/** Sends mail and SMS through the operator's relays. With neither set, it prints instead. */
export function createMessenger(settings, print) {
  const mail = settings.smtpUrl && inTurn(mailRelay(settings), settings.relayTimeoutMs);
  const sms = settings.smsGatewayUrl && inTurn(smsRelay(settings), settings.relayTimeoutMs);
  const printer = (to, { text, printed }) => print(printed ?? `message for ${to}: ${text}`);
  const relayFor = (identity) => {
    if (!mail && !sms) return printer;
    return isEmail(identity) ? mail : sms;
  };
  return {
    canReach: (identity) => Boolean(relayFor(identity)),
    /** Resolves once the relay has taken the message, or throws a RelayError. */
    async send(identity, message, priority) {
      const relay = relayFor(identity);
      if (!relay)
        throw new RelayError('refused', `No ${isEmail(identity) ? 'mail' : 'SMS'} relay is set.`);
      await relay(identity, message, priority);
    },
  };
}
