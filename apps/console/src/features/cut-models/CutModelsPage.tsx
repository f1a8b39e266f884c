import { SimpleGrid, Stack, Tabs } from '@mantine/core';
import { getManagedCutModels, type ManagedCutModel, RENEW_LINKS_MS } from '@salon/contract/cut-models';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { cutModelsStrings } from '../../strings/cut-models.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page } from '../../ui/Page.tsx';
import { Pager } from '../../ui/Pager.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { ModelSlip } from './ModelSlip.tsx';
import { UploadModels } from './UploadModels.tsx';

const PAGE_SIZE = 24;

function Models({ models, empty }: { models: ManagedCutModel[]; empty: ReactNode }): ReactNode {
  const [chosenPage, setPage] = useState(1);
  const page = Math.min(chosenPage, Math.ceil(models.length / PAGE_SIZE));
  if (models.length === 0) return empty;
  return (
    <Stack mt="md">
      <SimpleGrid type="container" cols={{ base: 1, '620px': 2, '940px': 3, '1260px': 4 }}>
        {models.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((model) => (
          <ModelSlip key={model.id} model={model} />
        ))}
      </SimpleGrid>
      <Pager page={page} pageSize={PAGE_SIZE} total={models.length} onPage={setPage} />
    </Stack>
  );
}

export default function CutModelsPage(): ReactNode {
  const t = useStrings(cutModelsStrings);
  const query = useRead(getManagedCutModels, {}, { refetchInterval: RENEW_LINKS_MS });
  return (
    <Page title={useStrings(menuStrings).cutModels} description={t.intro}>
      <UploadModels />
      <Loaded query={query}>
        {({ models }) => (
          <Tabs defaultValue="offered" keepMounted={false}>
            <Tabs.List>
              <Tabs.Tab value="offered">{t.offered}</Tabs.Tab>
              <Tabs.Tab value="retired">{t.retired}</Tabs.Tab>
            </Tabs.List>
            <Tabs.Panel value="offered">
              <Models
                models={models.filter(({ active }) => active)}
                empty={<Empty title={t.noneOffered} hint={t.noneOfferedHint} />}
              />
            </Tabs.Panel>
            <Tabs.Panel value="retired">
              <Models
                models={models.filter(({ active }) => !active)}
                empty={<Empty title={t.noneRetired} />}
              />
            </Tabs.Panel>
          </Tabs>
        )}
      </Loaded>
    </Page>
  );
}
