import { listComingBookings } from '@salon/contract/bookings';
import type { Call } from '@salon/contract/client';
import { progressOf } from '@salon/domain/line/progress';
import { type Line, placesIn, servingOrder } from '@salon/domain/line/store-line';
import type { Place } from '@salon/domain/line/taps';
import type { ReactNode } from 'react';
import { counterStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { useKeptRead } from '../use-kept-read.ts';
import { PlaceRow, type RowProps } from './PlaceRow.tsx';

const ENDED_SHOWN = 4;

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title} className="stack tight">
      <h2 className="label">{title}</h2>
      <ol className="rows">{children}</ol>
    </section>
  );
}

interface Props extends RowProps {
  api: Call;
  line: Line;
}

/** Everyone who is not in one of the chairs, for the exceptions that Next does not cover. */
export function LineLists({ api, line, ...row }: Props): ReactNode {
  const t = useStrings(counterStrings);
  const shared = useStrings(inStoreStrings);
  const { nowMs, format } = row;
  const booked = useKeptRead(`bookings-${line.store.code}`, () => api(listComingBookings))?.bookings ?? [];
  const coming = booked.filter(
    ({ arriveAt }) => Date.parse(arriveAt) > nowMs && Date.parse(arriveAt) < line.day.endsAtMs,
  );
  const waiting = servingOrder(line, nowMs);
  const chairless = placesIn(line, ['cutting'], nowMs).filter((place) => !progressOf(place, nowMs).chair);
  const ended = placesIn(line, ['done', 'missed', 'cancelled'], nowMs)
    .filter(({ day }) => day.number === line.day.number)
    .sort((a, b) => progressOf(b, nowMs).sinceMs - progressOf(a, nowMs).sinceMs);

  function rowOf(place: Place): ReactNode {
    const party = place.party
      ? line.places.filter(({ party, day }) => party === place.party && day.number === place.day.number)
      : [];
    const companions = party.filter((other) => other !== place).map(({ number }) => number);
    return <PlaceRow key={place.barcode} place={place} companions={companions} {...row} />;
  }

  const listed = (title: string, places: Place[]): ReactNode =>
    places.length > 0 && <Section title={title}>{places.map(rowOf)}</Section>;

  return (
    <div className="lists">
      <Section title={t.line}>
        {waiting.map(rowOf)}
        {waiting.length === 0 && <li className="row empty">{t.nobodyWaiting}</li>}
      </Section>
      <div className="stack">
        {listed(t.inChair, chairless)}
        {listed(shared.onHold, placesIn(line, ['held'], nowMs))}
        {coming.length > 0 && (
          <Section title={t.bookings}>
            {coming.map(({ arriveAt, partySize }, index) => (
              // biome-ignore lint/suspicious/noArrayIndexKey: bookings come with no id, and these rows hold no state
              <li key={index} className="row booking">
                <strong>{format.time(arriveAt)}</strong>
                {t.people(partySize)}
              </li>
            ))}
          </Section>
        )}
        {listed(t.ended, ended.slice(0, ENDED_SHOWN))}
      </div>
    </div>
  );
}
