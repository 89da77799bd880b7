import { createContext, use } from 'react';
import { Notice } from '../../../components/Notice';
import { AlertNotice } from '../../alerts/components/AlertNotice';
import { useTellIfLost } from '../../alerts/hooks/useTellIfLost';
import { useWarnings } from '../hooks/useWarnings';

const Warnings = createContext([]);

// It watches the results in the form's place, so that a digit does not redraw every row.
export function WarningsProvider({ children, ...options }) {
  const warnings = useWarnings(options);
  useTellIfLost(warnings.some((each) => each?.level === 'critical' && !each.history));
  return <Warnings value={warnings}>{children}</Warnings>;
}

export function RowWarning({ index, brief }) {
  const warning = use(Warnings)[index];
  if (!warning) return null;
  if (warning.level === 'critical' && !brief) return <AlertNotice alert={warning} />;
  const isOld = warning.level === 'critical' && warning.history;
  return <Notice tone={isOld ? 'info' : warning.level} message={warning.note} />;
}

export function CriticalWarnings() {
  return use(Warnings).map(
    (warning, index) =>
      warning?.level === 'critical' && <AlertNotice key={index} alert={warning} />,
  );
}
