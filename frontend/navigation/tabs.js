const me = { name: 'Me', label: 'Me', icon: 'person' };
const ask = { name: 'Ask', label: 'Ask', icon: 'forum' };

export const TABS = {
  patient: [
    { name: 'Health', label: 'Health', icon: 'favorite' },
    { name: 'Doctors', label: 'Doctors', icon: 'medical-services' },
    ask,
    { name: 'Learn', label: 'Learn', icon: 'menu-book' },
    me,
  ],
  doctor: [
    { name: 'Patients', label: 'Patients', icon: 'groups' },
    { name: 'Consultations', label: 'Inbox', icon: 'inbox' },
    ask,
    { name: 'Publish', label: 'Publish', icon: 'edit-note' },
    me,
  ],
  moderator: [
    { name: 'Verifications', label: 'Doctors', icon: 'verified-user' },
    { name: 'Reports', label: 'Reports', icon: 'flag' },
    me,
  ],
};

export const isTab = (role, name) => Boolean(TABS[role]?.some((tab) => tab.name === name));
