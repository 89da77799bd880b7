import { VITAL_TYPES, VITALS } from '../../../../domain/vitals';
import { Chips } from '../../../components/Chips';

const OPTIONS = VITAL_TYPES.map((value) => ({ value, label: VITALS[value].label }));

// A link can carry any text as the type.
export const knownType = (type) => (VITAL_TYPES.includes(type) ? type : 'bp');

export const TypeChips = (props) => (
  <Chips label="Vital sign" options={OPTIONS} evenFrom={132} {...props} />
);
