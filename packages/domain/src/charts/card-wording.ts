import type { CardLanguage } from './card-languages.ts';
import { say } from './card-phrases.ts';
import { formatLength, isCloseCut } from './cut-amounts.ts';
import {
  type Amount,
  bandOf,
  COMFORTS,
  type CutRequest,
  DETAIL_KINDS,
  type Detail,
  isKept,
  ZONES,
  type Zone,
} from './cut-request.ts';

/** Details that forbid something which cannot be undone. */
const WARNING_DETAILS: readonly Detail[] = ['scissorsOnly', 'thinNone'];

function chosenDetails(request: CutRequest): Detail[] {
  return DETAIL_KINDS.flatMap((kind) => request.details[kind] ?? []);
}

export function sayAmount(amount: Amount, zone: Zone, language: CardLanguage): string {
  if (amount.kind === 'keep') return say('keep', language);
  const tapered = isCloseCut(amount) && (zone === 'sides' || zone === 'back');
  return say(tapered ? 'leaveClose' : amount.kind, language, formatLength(amount));
}

export interface ZoneWording {
  name: string;
  /** The customer's amount if there is one, and otherwise the band. A slider never becomes a length. */
  instruction: string;
  /** Empty unless feedback moved this zone. */
  versusLastTime: string;
}

export function sayZone(request: CutRequest, zone: Zone, language: CardLanguage): ZoneWording {
  const amount = request.amounts[zone];
  const versus = request.versusLastTime[zone];
  return {
    name: say(zone, language),
    instruction: amount ? sayAmount(amount, zone, language) : say(`band${bandOf(request[zone])}`, language),
    versusLastTime: versus && !isKept(request, zone) ? say(versus, language) : '',
  };
}

/** What the stylist must know before the first cut, gravest first. */
export function sayWarnings(request: CutRequest, language: CardLanguage): string[] {
  const kept = ZONES.filter((zone) => isKept(request, zone)).map((zone) => say(zone, language));
  const comma = language === 'ja' || language.startsWith('zh') ? '、' : ', ';
  const phrases = [
    ...WARNING_DETAILS.filter((detail) => chosenDetails(request).includes(detail)),
    ...COMFORTS.filter((comfort) => request.comforts.includes(comfort)),
  ];
  return [
    ...(kept.length > 0 ? [say('doNotCut', language, kept.join(comma))] : []),
    ...phrases.map((phrase) => say(phrase, language)),
  ];
}

/** The details that are not warnings. */
export function finishingDetails(request: CutRequest): Detail[] {
  return chosenDetails(request).filter((detail) => !WARNING_DETAILS.includes(detail));
}
