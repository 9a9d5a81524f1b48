import { z } from 'zod';
import { roundCell } from '../../src/herd/reports/cells.js';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';

export const reportTypeSchema = z.enum(Object.keys(REPORT_TYPES));

const cellsSchema = z
  .record(z.string(), z.union([z.string(), z.number()]).nullable())
  .describe('Values by column key. Numbers are rounded as in the app, and days are YYYY-MM-DD.');

const figureSchema = z.object({
  label: z.string(),
  value: z.string(),
  note: z.string(),
  explanation: z.string(),
  formula: z.string().optional(),
  benchmark: z.string().optional(),
});

const chartSchema = z.object({
  title: z.string(),
  caption: z.string().optional(),
  baseline: z.number().optional(),
  bars: z.array(
    z.object({
      label: z.string(),
      value: z.number().nullable(),
      text: z.string(),
      note: z.string().optional(),
    }),
  ),
});

const tableSchema = z.object({
  title: z.string(),
  caption: z.string().optional(),
  columns: z.array(
    z.object({ key: z.string(), label: z.string(), type: z.enum(['text', 'number', 'day']) }),
  ),
  rows: z.array(z.object({ id: z.string(), cells: cellsSchema })),
  totals: cellsSchema,
});

export const reportSchema = z.object({
  type: reportTypeSchema,
  title: z.string(),
  herdName: z.string(),
  today: z.iso.date(),
  season: z.int().nullable(),
  seasonLabel: z.string(),
  sireKey: z.string().nullable(),
  sireLabel: z.string().nullable(),
  sires: z.array(z.object({ key: z.string(), label: z.string() })),
  figures: z.array(figureSchema),
  chart: chartSchema.nullable(),
  notes: z.array(z.string()),
  tables: z.array(tableSchema).describe('The main table, then its breakdowns.'),
});

function presentTable(table) {
  const toCells = (row) =>
    Object.fromEntries(
      table.columns.map((column) => [column.key, roundCell(column, row[column.key])]),
    );
  return {
    ...table,
    rows: table.rows.map((row) => ({ id: row.id, cells: toCells(row) })),
    totals: toCells(table.totals),
  };
}

/** Converts the result of `buildReport` to `reportSchema`. */
export function presentReport(report) {
  return { ...report, tables: report.tables.map(presentTable) };
}
