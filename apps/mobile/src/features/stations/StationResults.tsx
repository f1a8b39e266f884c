import type { Reply } from '@salon/contract/endpoint';
import { isRefusal } from '@salon/contract/errors';
import type { Station, searchStations } from '@salon/contract/stations';
import type { UseMutationResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { stationStrings } from '../../strings/stations';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Slip';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/Text';

interface Props {
  search: UseMutationResult<Reply<typeof searchStations>, Error, string>;
  onChoose: (station: Station) => void;
}

export function SearchUnavailable(): ReactNode {
  const t = useStrings(stationStrings);
  return <EmptyState icon={CircleAlert} title={t.unavailable} message={t.unavailableAdvice} />;
}

export function StationResults({ search, onChoose }: Props): ReactNode {
  const t = useStrings(stationStrings);
  if (isRefusal(search.error, 'unavailable')) return <SearchUnavailable />;
  if (isRefusal(search.error, 'rate_limited'))
    return <EmptyState icon={CircleAlert} title={t.busy} message={t.busyAdvice} />;
  if (search.isError)
    return <ErrorState error={search.error} onRetry={() => search.mutate(search.variables)} />;
  if (!search.data) return null;
  const { stations, attribution } = search.data;
  if (stations.length === 0) return <EmptyState icon={SearchX} title={t.none} message={t.noneAdvice} />;
  return (
    <Column gap="s">
      <Rows>
        {stations.map((station) => (
          <Row
            key={`${station.name} ${station.lat} ${station.lon}`}
            icon={TrainFront}
            title={station.name}
            detail={station.area}
            onPress={() => onChoose(station)}
          />
        ))}
      </Rows>
      <Text variant="caption" color="inkSoft">
        {attribution}
      </Text>
    </Column>
  );
}
