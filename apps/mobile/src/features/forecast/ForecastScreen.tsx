import { getForecast } from '@salon/contract/forecast';
import type { Store } from '@salon/contract/stores';
import { nearestFirst } from '@salon/domain/stores/distance';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { router, useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';
import { useNow } from '../../data/clock';
import { useApiQuery } from '../../data/queries';
import { commonStrings } from '../../strings/common';
import { forecastStrings } from '../../strings/forecast';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { IconButton } from '../../ui/Button';
import { Column, Split } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Rows } from '../../ui/Slip';
import { Pending, QueryState } from '../../ui/states';
import { useBookButton } from '../line/use-book-button';
import { NoStores } from '../stores/NoStores';
import { whereText } from '../stores/store-words';
import { useMyStore } from '../stores/use-my-store';
import { askPosition, useOrigin } from '../stores/use-origin';
import { useStore, useStores } from '../stores/use-stores';
import { DayForecast } from './DayForecast';
import { chooseSlot, planDay } from './plan';

// A type, since the router wants an index signature.
type Wanted = { store?: string; date?: string; time?: string };

interface Props {
  store: Store;
  wanted: Wanted;
  header: { title: string; actions: ReactNode };
  storeSelect: ReactNode;
}

function StoreForecast({ store, wanted, header, storeSelect }: Props): ReactNode {
  const t = useStrings(forecastStrings);
  const formats = useFormats();
  const { dates, date, fromTime } = planDay(store, useNow(MINUTE_MS), wanted.date);
  const query = useApiQuery(getForecast, { params: { code: store.code }, query: { date } });
  const slots = query.data?.slots ?? [];
  const chosen = chooseSlot(slots, fromTime, wanted.time);
  const book = useBookButton(store.code, { date, time: chosen?.time });
  const chooseTime = (time: string): void => router.setParams({ time });

  const dateOptions = dates.map((each, index) => {
    const day = formats.day(each.date);
    return {
      value: each.date,
      label: each.closed ? t.closedDate(day) : index === 0 ? t.today(day) : day,
    };
  });

  return (
    <Screen {...header} footer={book}>
      <Column gap="s">
        {storeSelect}
        <Split align="flex-end" shares={[2, 1]}>
          <Select
            label={t.date}
            value={date}
            options={dateOptions}
            onChange={(value) => router.setParams({ date: value })}
          />
          <Select
            label={t.time}
            value={chosen?.time}
            options={slots.map(({ time }) => ({ value: time, label: time }))}
            onChange={chooseTime}
            placeholder="–"
            disabled={!chosen}
          />
        </Split>
      </Column>
      <QueryState query={query}>
        {(forecast) => (
          <DayForecast forecast={forecast} chosen={chosen} fromTime={fromTime} onChoose={chooseTime} />
        )}
      </QueryState>
      <Rows>
        <Row icon={MapPin} title={t.liveCount} href={`/map?store=${store.code}`} />
      </Rows>
    </Screen>
  );
}

export function ForecastScreen(): ReactNode {
  const common = useStrings(commonStrings);
  const words = useStrings(storeStrings);
  const wanted = useLocalSearchParams<Wanted>();
  const { origin, location } = useOrigin();
  const query = useStores();
  const stores = query.data?.stores;
  const nearest = useMemo(
    () => (stores && origin ? nearestFirst(stores, origin) : (stores ?? [])),
    [stores, origin],
  );
  const options = useMemo(
    () =>
      nearest.map((store) => ({
        value: store.code,
        label: store.name,
        detail: whereText(store, origin),
      })),
    [nearest, origin],
  );
  const mine = useMyStore().store;
  const store = useStore(wanted.store) ?? mine ?? nearest[0];

  const header = {
    title: common.tabForecast,
    actions: location === 'unasked' && (
      <IconButton label={words.useLocation} icon={LocateFixed} onPress={askPosition} />
    ),
  };

  if (!store) return <Screen {...header}>{stores ? <NoStores /> : <Pending query={query} />}</Screen>;
  return (
    <StoreForecast
      store={store}
      wanted={wanted}
      header={header}
      storeSelect={
        <Select
          label={words.store}
          searchLabel={words.searchStores}
          value={store.code}
          options={options}
          onChange={(code) => router.setParams({ store: code })}
        />
      }
    />
  );
}
