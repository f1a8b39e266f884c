import { isCloseCut } from './cut-amounts.ts';
import { bandOf, type CutRequest, isKept, ZONES, type Zone } from './cut-request.ts';

export type Contradiction =
  | { kind: 'bigChangeButNoCut' }
  | {
      kind: 'tidyButShort' | 'keptButShort' | 'trimButShort' | 'scissorsButClose' | 'keptButReshaped';
      zone: Zone;
    };

const LARGE_TAKE_OFF_MM = 50;
const SHORTEST_WITH_SCISSORS_MM = 9;

function inZone(request: CutRequest, zone: Zone): Contradiction[] {
  const { details } = request;
  const amount = request.amounts[zone];
  const band = bandOf(request[zone]);
  const found: Contradiction[] = [];
  if (amount?.kind === 'keep') {
    if (band >= 3) found.push({ kind: 'keptButShort', zone });
    if (zone === 'back' && details.neckline === 'napeTapered') found.push({ kind: 'keptButReshaped', zone });
    return found;
  }
  const amountIsDrastic = isCloseCut(amount) || (amount?.kind === 'take' && amount.mm >= LARGE_TAKE_OFF_MM);
  if (bandOf(request.dial) === 0 && (band === 4 || amountIsDrastic))
    found.push({ kind: 'tidyButShort', zone });
  if (band === 0 && amountIsDrastic) found.push({ kind: 'trimButShort', zone });
  if (details.tools === 'scissorsOnly' && amount?.kind === 'leave' && amount.mm < SHORTEST_WITH_SCISSORS_MM) {
    found.push({ kind: 'scissorsButClose', zone });
  }
  return found;
}

/** Requests that pull two ways. They are pointed out, and never stop a save. */
export function findContradictions(request: CutRequest): Contradiction[] {
  const found = ZONES.flatMap((zone) => inZone(request, zone));
  const barelyCut = (zone: Zone): boolean =>
    isKept(request, zone) || (!request.amounts[zone] && bandOf(request[zone]) === 0);
  if (bandOf(request.dial) === 4 && ZONES.every(barelyCut)) found.push({ kind: 'bigChangeButNoCut' });
  return found;
}
