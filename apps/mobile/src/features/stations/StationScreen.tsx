import { STATION_QUERY_MAX_CHARACTERS, type Station, searchStations } from '@salon/contract/stations';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api';
import { useService } from '../../data/service';
import { changeSettings, useSettings } from '../../data/settings';
import { commonStrings } from '../../strings/common';
import { useLanguage, useStrings } from '../../strings/language';
import { stationStrings } from '../../strings/stations';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Rows, Slip } from '../../ui/Slip';
import { TextField } from '../../ui/TextField';
import { SearchUnavailable, StationResults } from './StationResults';

function backToMe(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/me');
}

export function StationScreen(): ReactNode {
  const t = useStrings(stationStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const service = useService();
  const { stationName } = useSettings();
  const [text, setText] = useState('');
  const [blank, setBlank] = useState(false);
  // Not a query, which would repeat itself: the geocoder's terms allow a search only when someone asks for it.
  const search = useMutation({ mutationFn: (q: string) => api(searchStations, { query: { q, language } }) });
  const save = useMutation({
    mutationFn: (station: Station | null) =>
      changeSettings({
        stationName: station?.name ?? null,
        stationLat: station?.lat ?? null,
        stationLon: station?.lon ?? null,
      }),
  });

  function submit(): void {
    setBlank(!text.trim());
    if (text.trim() && !search.isPending) search.mutate(text);
  }

  return (
    <Screen title={t.title} back={backToMe}>
      {stationName ? (
        <Rows>
          <Row
            title={stationName}
            detail={t.saved}
            trailing={<Button compact label={t.remove} onPress={() => save.mutate(null)} />}
          />
        </Rows>
      ) : null}
      {service?.stationSearch === false ? (
        <SearchUnavailable />
      ) : (
        <Slip>
          <TextField
            label={t.name}
            hint={t.hint}
            error={blank ? t.nameNeeded : undefined}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            maxLength={STATION_QUERY_MAX_CHARACTERS}
            enterKeyHint="search"
            autoCorrect={false}
            autoFocus
          />
          <Button
            kind="primary"
            icon={Search}
            label={common.search}
            busy={search.isPending}
            onPress={submit}
          />
        </Slip>
      )}
      {save.isError && <Callout tone="danger" text={common.notSaved} />}
      <StationResults search={search} onChoose={(station) => save.mutate(station, { onSuccess: backToMe })} />
    </Screen>
  );
}
