import { createContext, use } from 'react';
import { Notice } from '../../../components/Notice';
import { SeekCareNotice } from '../../alerts/components/SeekCareNotice';
import { useWarnings } from '../hooks/useWarnings';

const Warnings = createContext([]);

// It watches the results in the form's place, so that a digit does not redraw every row.
export function WarningsProvider({ children, ...options }) {
  const warnings = useWarnings(options);
  return <Warnings value={warnings}>{children}</Warnings>;
}

export function RowWarning({ index, brief }) {
  const warning = use(Warnings)[index];
  if (!warning) return null;
  if (warning.level === 'critical' && !brief) return <SeekCareNotice alert={warning} />;
  return <Notice tone={warning.level} message={warning.note} />;
}

export function CriticalWarnings() {
  return use(Warnings).map(
    (warning, index) =>
      warning?.level === 'critical' && <SeekCareNotice key={index} alert={warning} />,
  );
}
