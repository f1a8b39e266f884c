import type { Station } from '@salon/contract/stations';
import { boolean, integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

/** The geocoder's replies. Nothing here says who asked. */
export const stationSearches = pgTable('station_searches', {
  queryHash: text().primaryKey(),
  stations: json().$type<Station[]>().notNull(),
  staleAt: instant().notNull(),
});

/** One row, by which all processes take turns at the geocoder. */
export const geocoderTurn = pgTable('geocoder_turn', {
  only: boolean().primaryKey().default(true),
  freeAt: instant().notNull(),
  blocksInARow: integer().notNull().default(0),
});
