import { MODEL_GENDERS, MODEL_LENGTHS } from '@salon/contract/cut-models';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../../db/bytes.ts';
import { instant } from '../../db/columns.ts';

export const cutModels = pgTable('cut_models', {
  id: uuid().primaryKey(),
  /** The uploaded file's name, for operators only. */
  name: text().notNull(),
  imageKey: text().notNull(),
  gender: text({ enum: MODEL_GENDERS }).notNull(),
  length: text({ enum: MODEL_LENGTHS }).notNull(),
  active: boolean().notNull().default(true),
  /** Signs the API's own links to the image, so that every process honours the links of the others. */
  linkSecret: uuid().notNull().defaultRandom(),
  createdAt: instant().notNull(),
});

/** Processes that share a Postgres may not share a data folder, so without a bucket an image is kept here as well. */
export const cutModelCopies = pgTable('cut_model_copies', {
  modelId: uuid()
    .primaryKey()
    .references(() => cutModels.id),
  image: bytes().notNull(),
});

export type CutModelRow = typeof cutModels.$inferSelect;
