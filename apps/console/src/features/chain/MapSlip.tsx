import { Button, Text } from '@mantine/core';
import { type Chain, updateChain } from '@salon/contract/chain';
import { FREE_MAP_STYLE_URL } from '@salon/domain/chain/chain';
import type { ReactNode } from 'react';
import { useService, useWrite } from '../../data/queries.ts';
import { chainStrings } from '../../strings/chain.ts';
import { useStrings } from '../../strings/language.ts';
import { Slip } from '../../ui/Page.tsx';
import { CHAIN_READS } from './chain-reads.ts';

export function MapSlip({ chain: { freeMap } }: { chain: Chain }): ReactNode {
  const t = useStrings(chainStrings);
  const styleUrl = useService()?.mapStyleUrl ?? FREE_MAP_STYLE_URL;
  const save = useWrite(updateChain, { refresh: CHAIN_READS });
  const { host } = new URL(styleUrl);
  if (styleUrl !== FREE_MAP_STYLE_URL)
    return (
      <Slip title={t.map} description={t.mapOn(host)}>
        <Text>{t.mapFixed}</Text>
      </Slip>
    );
  return (
    <Slip title={t.map} description={freeMap ? t.mapOn(host) : t.mapOff}>
      {!freeMap && <Text maw={720}>{t.mapOffer(host)}</Text>}
      <Button
        variant="default"
        mr="auto"
        loading={save.isPending}
        onClick={() => save.mutate({ body: { freeMap: !freeMap } })}
      >
        {freeMap ? t.stopFreeMap : t.startFreeMap}
      </Button>
    </Slip>
  );
}
