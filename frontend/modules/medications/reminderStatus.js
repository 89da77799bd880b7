import { create } from 'zustand';

// `retry` is set while the phone has refused the latest reminders.
export const useReminderStatus = create(() => ({ retry: null }));
