import { Notice } from './Notice';

export function NotForEmergencies() {
  return (
    <Notice
      tone="advisory"
      title="Not for emergencies"
      message="If you feel very unwell, get help now."
    />
  );
}
