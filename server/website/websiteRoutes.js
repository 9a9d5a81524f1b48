import { z } from 'zod';
import { getToday } from '../../src/herd/dates.js';
import { buildWholeHerdReport } from '../../src/herd/reports/wholeHerdReport.js';
import { getSeason } from '../../src/herd/seasons.js';
import { HttpError } from '../errors.js';
import { authorizeMember } from '../herds/membership.js';
import { herdParamsSchema } from '../schemas.js';
import { loadHerdView } from './herdRecords.js';
import { RECORD_VIEWS } from './recordViews.js';
import { presentReport, reportSchema, reportTypeSchema } from './reportView.js';

const REPORT_TABLES = ['cows', 'bulls', 'calves', 'breedings'];

const recordsQuery = z.object({
  includeDeleted: z.enum(['true', 'false']).default('false'),
});

const reportQuery = z.object({
  season: z.coerce
    .number()
    .int()
    .min(1900)
    .max(2100)
    .optional()
    .describe('The year in which the season starts. Defaults to the current season.'),
  sire: z.string().optional().describe('The key of one of the report’s sires.'),
  today: z.iso.date().optional().describe('The viewer’s local day. Defaults to the server’s.'),
});

export async function registerWebsiteRoutes(server) {
  const { pool } = server.services;

  for (const [table, { schema, tables, presentRecord }] of Object.entries(RECORD_VIEWS)) {
    server.get(`/herds/:herdId/records/${table}`, {
      onRequest: authorizeMember,
      schema: {
        summary: `List the herd’s ${table} records, with their derived fields`,
        params: herdParamsSchema,
        querystring: recordsQuery,
        response: { 200: z.object({ records: z.array(schema) }) },
      },
      async handler({ params, query }) {
        const { herd, records } = await loadHerdView(pool, params.herdId, tables);
        const listedRecords =
          query.includeDeleted === 'true'
            ? records.filter((record) => record.table === table)
            : herd.listRecords(table);
        return { records: listedRecords.map((record) => presentRecord(herd, record)) };
      },
    });
  }

  server.get('/herds/:herdId/reports/:type', {
    onRequest: authorizeMember,
    schema: {
      summary: 'Build one of the app’s reports',
      params: herdParamsSchema.extend({ type: reportTypeSchema }),
      querystring: reportQuery,
      response: { 200: z.object({ report: reportSchema }) },
    },
    async handler({ params, query }) {
      const { herd } = await loadHerdView(pool, params.herdId, REPORT_TABLES);
      const { sire: sireKey, today = getToday() } = query;
      const season = query.season ?? getSeason(today, herd.settings);
      const report = buildWholeHerdReport(herd, { type: params.type, season, sireKey, today });
      if (sireKey && report.sireKey === null) {
        throw new HttpError(404, 'unknown_sire', 'This report has no rows for that sire.');
      }
      return { report: presentReport(report) };
    },
  });
}
