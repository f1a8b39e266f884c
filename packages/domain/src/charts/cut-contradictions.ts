import { isCloseCut } from './cut-amounts.ts';
import { bandOf, type CutRequest, type Detail, isKept, ZONES, type Zone } from './cut-request.ts';

export type Contradiction =
  | { kind: 'bigChangeButNoCut' }
  | {
      kind: 'tidyButShort' | 'keptButShort' | 'trimButShort' | 'scissorsButClose';
      zone: Zone;
    }
  | { kind: 'keptButReshaped' | 'closeButLong'; zone: Zone; detail: Detail };

const LARGE_TAKE_OFF_MM = 50;
const SHORTEST_WITH_SCISSORS_MM = 9;

/** The details that cannot be had without cutting a zone, and those that need it left long. */
const CUTTING: Partial<Record<Zone, Detail[]>> = {
  sides: ['earsOut', 'earsHalf', 'burnsShort'],
  back: ['napeSquare', 'napeTapered'],
};
const NEEDING_LENGTH: Partial<Record<Zone, Detail[]>> = { sides: ['earsHalf', 'earsCovered'] };

function inZone(request: CutRequest, zone: Zone): Contradiction[] {
  const { details } = request;
  const amount = request.amounts[zone];
  const band = bandOf(request[zone]);
  const found: Contradiction[] = [];
  const chosen = (among: Detail[] = []): Detail[] =>
    among.filter((detail) => Object.values(details).includes(detail));
  if (amount?.kind === 'keep') {
    if (band >= 3) found.push({ kind: 'keptButShort', zone });
    for (const detail of chosen(CUTTING[zone])) found.push({ kind: 'keptButReshaped', zone, detail });
    return found;
  }
  const amountIsDrastic = isCloseCut(amount) || (amount?.kind === 'take' && amount.mm >= LARGE_TAKE_OFF_MM);
  if (bandOf(request.dial) === 0 && (amount ? amountIsDrastic : band === 4))
    found.push({ kind: 'tidyButShort', zone });
  // A slider that feedback moved says nothing of what the customer means.
  if (band === 0 && amountIsDrastic && !request.versusLastTime[zone])
    found.push({ kind: 'trimButShort', zone });
  if (details.tools === 'scissorsOnly' && amount?.kind === 'leave' && amount.mm < SHORTEST_WITH_SCISSORS_MM) {
    found.push({ kind: 'scissorsButClose', zone });
  }
  if (isCloseCut(amount))
    for (const detail of chosen(NEEDING_LENGTH[zone])) found.push({ kind: 'closeButLong', zone, detail });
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
