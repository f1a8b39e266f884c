import { Button, Center, Image, Paper, Stack, Text } from '@mantine/core';
import { getManagedCutModels, type ManagedCutModel, updateCutModel } from '@salon/contract/cut-models';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { cutModelsStrings } from '../../strings/cut-models.ts';
import { useStrings } from '../../strings/language.ts';
import { notifyDone } from '../../ui/notify.ts';
import { TraitSelects } from './TraitSelects.tsx';

export function ModelSlip({ model }: { model: ManagedCutModel }): ReactNode {
  const t = useStrings(cutModelsStrings);
  const common = useStrings(commonStrings);
  const [failedUrl, setFailedUrl] = useState<string>();
  const update = useWrite(updateCutModel, {
    refresh: [getManagedCutModels],
    onSuccess: ({ name }, { body }) => notifyDone(body.active === false ? t.retiredOne(name) : common.saved),
  });
  const params = { id: model.id };
  return (
    <Paper role="group" aria-label={model.name} style={{ overflow: 'hidden' }}>
      <Center h={220} m="sm">
        {failedUrl === model.imageUrl ? (
          <Text c="dimmed">{t.noPicture}</Text>
        ) : (
          <Image
            src={model.imageUrl}
            alt=""
            h={220}
            fit="contain"
            loading="lazy"
            onError={() => setFailedUrl(model.imageUrl)}
          />
        )}
      </Center>
      <Stack p="sm" gap="xs" className="tear-line">
        <Text fw={700} truncate title={model.name}>
          {model.name}
        </Text>
        <TraitSelects
          value={{ ...model, ...(update.isPending && update.variables.body) }}
          onChange={(body) => update.mutate({ params, body })}
        />
        <Button variant="default" onClick={() => update.mutate({ params, body: { active: !model.active } })}>
          {model.active ? t.retire : t.restore}
        </Button>
      </Stack>
    </Paper>
  );
}
