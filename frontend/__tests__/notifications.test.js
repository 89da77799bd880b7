import { screen, waitFor } from '@testing-library/react-native';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceClock, weekdayOf } from '../../domain/calendar.js';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import { daysFromNow, tacrolimus } from '../../testing/dailyCare.js';
import { setReminders } from '../services/reminders';
import { startSession } from '../services/session';
import {
  launchApp,
  openAppAs,
  openLive,
  people,
  phone,
  setAppState,
  tapNotification,
} from '../testing/app';

const triggers = () => [...phone.scheduled.values()].map(({ trigger }) => trigger);
const channelId = 'reminders';

test('a first start asks for permission, and a silenced alert brings the banner', async () => {
  await openLive(await people.doctor(), '/patients');
  await waitFor(() => expect(screen.queryByText('Enable notifications')).toBeNull());

  setAppState('background');
  if (Platform.OS === 'ios') phone.allowsSound = false;
  else phone.channels.get('alerts').importance = AndroidImportance.LOW;
  setAppState('active');
  await screen.findByText('Critical alerts cannot make a sound without them.');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('an alert gets past Focus, and a tap that starts the app opens it once', async () => {
  const { patient, doctor } = await boundPair(people);
  await openLive(doctor, '/me');
  await patient.must.post('/vitals', highPressure());
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  expect(phone.shown[0].content.interruptionLevel).toBe('timeSensitive');

  await screen.unmountAsync();
  tapNotification(phone.shown[0]);
  await launchApp('/me');
  await screen.findByText('Blood pressure 190/100 mmHg');
  expect(phone.lastTap).toBeNull();
});

test('a weekly medicine rings on its weekday, and a short course once for each dose', async () => {
  const patient = await people.patient();
  const [since, first, last] = [-30, 2, 3].map(daysFromNow);
  const weekly = { name: 'Darbepoetin', frequency: 'weekly', times: ['09:30'], startDate: since };
  const course = { frequency: 'qd', times: ['21:15'], startDate: first, endDate: last };
  await patient.must.post('/medications', tacrolimus(weekly));
  await patient.must.post('/medications', tacrolimus(course));
  await openAppAs(patient, '/me');

  const once = (date) => ({ type: 'date', date: deviceClock.instantOf(date, '21:15'), channelId });
  await waitFor(() =>
    expect(triggers()).toEqual([
      // Sunday is 0 in a Date, and 1 in both phones' calendars.
      { type: 'weekly', weekday: weekdayOf(since) + 1, hour: 9, minute: 30, channelId },
      once(first),
      once(last),
    ]),
  );
  const levels = [...phone.scheduled.values()].map(({ content }) => content.interruptionLevel);
  expect(new Set(levels)).toEqual(new Set(['timeSensitive']));
});

test('a reminder whose time has just passed does not stop the later ones', async () => {
  const patient = await people.patient();
  await startSession({ token: patient.token, user: await patient.must.get('/me') });
  const [past, coming] = [Date.now() - 1, Date.now() + 3_600_000];
  await setReminders([past, coming].map((at) => ({ id: `once-${at}`, time: '08:00', at })));
  expect(triggers()).toEqual([{ type: 'date', date: coming, channelId }]);
});
