import { useQuery } from '@tanstack/react-query';
import { DOCTOR_KINDS } from '../../../../domain/contentKinds.js';
import { ActionTile } from '../../../components/ActionTile';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';
import { newId } from '../../../services/ids';
import { keptDraftsQuery } from '../../../services/keptDrafts';
import { KIND_ICONS } from '../../content/labels';

export function NewContent() {
  const go = useGo();
  const { data: kept = [] } = useQuery(keptDraftsQuery());
  return (
    <>
      <Grid maxColumns={3} minWidth={88}>
        {DOCTOR_KINDS.map((kind) => (
          <ActionTile
            key={kind}
            icon={KIND_ICONS[kind]}
            label={`New ${kind}`}
            onPress={() => go.to('ContentEditor', { id: newId(), kind })}
          />
        ))}
      </Grid>
      {kept.length > 0 && (
        <Card title="Changes only on this device" icon="cloud-off">
          {kept.map(({ id, values }) => (
            <ListRow
              key={id}
              title={values.title || 'Untitled'}
              onPress={() => go.to('ContentEditor', { id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
