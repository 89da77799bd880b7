import { DIALYSIS_TYPES, SEXES, STAGES } from '../../../domain/accounts';

const labelOf = (choices, value) => choices.find((choice) => choice.value === value)?.label;

export function describePatient({ stage, dialysisType, sex, birthYear }) {
  const dialysis = dialysisType !== 'none' && labelOf(DIALYSIS_TYPES, dialysisType);
  const stageLabel = !(stage === 'dialysis' && dialysis) && labelOf(STAGES, stage);
  return [stageLabel, dialysis, `${labelOf(SEXES, sex)}, born ${birthYear}`]
    .filter(Boolean)
    .join(' · ');
}
