import type { RescueDecision, StopCondition, ToyType } from '@kids-stem/domain';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { ownerColumns } from '../profile/tables';

/** Hazards, steps and parts are read from the template, so a correction reaches past rescues. */
export const toyRescues = pgTable(
  'toy_rescues',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    toyName: text().notNull(),
    toyType: text().$type<ToyType>().notNull(),
    imageKey: text().notNull(),
    isHazardChecked: boolean().notNull(),
    stopConditions: text().array().$type<StopCondition[]>().notNull(),
    symptom: text(),
    decision: text().$type<RescueDecision>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
