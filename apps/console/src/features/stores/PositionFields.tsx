import { Button, Group, SimpleGrid, Text, TextInput } from '@mantine/core';
import { TYPED_FIELDS } from '@salon/contract/typed-values';
import type { Position } from '@salon/domain/stores/distance';
import { causeOf } from '@salon/domain/text/unreadable';
import { useMutation } from '@tanstack/react-query';
import { MapPin, Search } from 'lucide-react';
import { type ReactNode, Suspense, useMemo, useState } from 'react';
import { useService } from '../../data/queries.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';
import { Failed, Loading } from '../../ui/states.tsx';
import { LazyStoreMap, lookUpAddress } from './positions.ts';
import { bind, type FieldsProps, Section } from './StoreFormFields.tsx';

function degreesIn(field: 'lat' | 'lon', text: string): number | null {
  return causeOf(() => TYPED_FIELDS[field](text)) ? null : TYPED_FIELDS[field](text);
}

export function PositionFields(props: FieldsProps): ReactNode {
  const t = useStrings(storesStrings);
  const language = useLanguage();
  const canLookUp = useService()?.stationSearch;
  const { form } = props;
  const [isMapShown, setMapShown] = useState(false);
  const { code } = form.values;
  const [lat, lon] = [degreesIn('lat', form.values.lat), degreesIn('lon', form.values.lon)];
  const pins = useMemo(() => (lat === null || lon === null ? [] : [{ code, lat, lon }]), [code, lat, lon]);

  function place(position: Position): void {
    form.setValues({ lat: String(position.lat), lon: String(position.lon) });
    setMapShown(true);
  }
  const search = useMutation({
    mutationFn: () => lookUpAddress(form.values, language),
    onSuccess: (found) => found.place && place(found.place),
  });
  const found = search.data?.place;

  return (
    <Section title={t.position} hint={t.positionHint}>
      <SimpleGrid cols={2}>
        <TextInput label={t.lat} {...bind(props, 'lat')} />
        <TextInput label={t.lon} {...bind(props, 'lon')} />
      </SimpleGrid>
      <Group gap="xs">
        {!isMapShown && (
          <Button
            variant="default"
            size="xs"
            leftSection={<MapPin size={16} />}
            onClick={() => setMapShown(true)}
          >
            {t.placeOnMap}
          </Button>
        )}
        {canLookUp && (
          <Button
            variant="default"
            size="xs"
            leftSection={<Search size={16} />}
            disabled={!form.values.address.trim()}
            loading={search.isPending}
            onClick={() => search.mutate()}
          >
            {t.findFromAddress}
          </Button>
        )}
      </Group>
      {search.error && <Failed error={search.error} />}
      {search.data && (
        <Text role="status" size="xs" c={found ? 'dimmed' : 'warn'}>
          {found ? `${found.name}, ${found.area} (${search.data.attribution})` : t.notFound}
        </Text>
      )}
      {isMapShown && (
        <Suspense fallback={<Loading />}>
          <LazyStoreMap pins={pins} onMove={place} onClick={place} />
        </Suspense>
      )}
    </Section>
  );
}
