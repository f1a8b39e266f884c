import type { CutRequest, Zone } from '@salon/domain/charts/cut-request';
import { isKept } from '@salon/domain/charts/cut-request';

export const HEAD_VIEW_BOX = '24 12 152 208';
export const HEAD_ASPECT = 152 / 208;

export type Paint = 'ink' | 'paper' | 'stubble' | 'cape' | 'blush';

export interface Shape {
  d: string;
  fill?: Paint;
  stroke?: Paint;
  /** The zones that this shape is hair of. */
  zones?: Zone[];
}

/** The area that is tinted when a zone must not be touched, and where its padlock goes. */
export interface ZoneArea {
  d: string;
  locks: [x: number, y: number][];
}

export interface HeadDrawing {
  /** Back to front. */
  shapes: Shape[];
  areas: Record<Zone, ZoneArea>;
}

export type HeadRequest = Pick<CutRequest, Zone | 'amounts' | 'details'>;

const KEPT_FULLNESS = 0.85;
/** Someone who names what to take off means to have hair left. */
const SHORTENED_FULLNESS = 0.45;
const FULL_LENGTH_MM = 80;

/** How much hair to draw in a zone, from 0 (cropped) to 1 (untouched). */
export function fullness(request: HeadRequest, zone: Zone): number {
  const amount = request.amounts[zone];
  if (isKept(request, zone)) return KEPT_FULLNESS;
  if (amount?.kind === 'leave') return Math.min(1, amount.mm / FULL_LENGTH_MM);
  if (amount?.kind === 'take') return between(KEPT_FULLNESS, SHORTENED_FULLNESS, amount.mm / FULL_LENGTH_MM);
  return 1 - request[zone] / 100;
}

export function between(from: number, to: number, share: number): number {
  return from + (to - from) * Math.min(1, Math.max(0, share));
}

/** A template tag for path data that rounds its numbers. */
export function path(parts: TemplateStringsArray, ...values: (number | string)[]): string {
  return parts
    .map((part, index) => {
      const value = values[index] ?? '';
      return part + (typeof value === 'number' ? value.toFixed(1) : value);
    })
    .join('')
    .replace(/\s+/g, ' ');
}

/** Where the hair ends beside the ear, whose top is at 110 and whose lobe is at 136. */
export function sideHairEndY(request: HeadRequest): number {
  const y = between(80, 146, fullness(request, 'sides'));
  switch (request.details.ears) {
    case 'earsOut':
      return Math.min(y, 110);
    case 'earsHalf':
      return 124;
    case 'earsCovered':
      return Math.max(y, 142);
    default:
      return y;
  }
}

export function sideburnEndY({ details }: HeadRequest): number {
  return { burnsShort: 114, burnsNatural: 126, burnsLong: 140 }[details.sideburns ?? 'burnsNatural'];
}
