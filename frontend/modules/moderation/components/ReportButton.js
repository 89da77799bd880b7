import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useUser } from '../../../services/session';
import { HideButton } from './HideButton';
import { ReportDialog } from './ReportDialog';

// A moderator has nobody to report to, and hides the post directly.
export function ReportButton(target) {
  const { role } = useUser();
  const [open, setOpen] = useState(false);
  if (role === 'moderator') return <HideButton target={target} />;
  return (
    <>
      <Button variant="text" icon="outlined-flag" label="Report" onPress={() => setOpen(true)} />
      {open && <ReportDialog target={target} onClose={() => setOpen(false)} />}
    </>
  );
}
