import { VITAL_TYPES, VITALS } from '../../../../domain/vitals';
import { ActionTile } from '../../../components/ActionTile';
import { Grid, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { ICONS } from '../looks';

export function QuickAdd() {
  const go = useGo();
  return (
    <Stack gap="sm">
      <Text variant="heading">Add a reading</Text>
      <Grid>
        {VITAL_TYPES.map((type) => (
          <ActionTile
            key={type}
            icon={ICONS[type]}
            label={VITALS[type].label}
            aria-label={`Add ${VITALS[type].label.toLowerCase()}`}
            onPress={() => go.to('VitalEntry', { type })}
          />
        ))}
      </Grid>
    </Stack>
  );
}
