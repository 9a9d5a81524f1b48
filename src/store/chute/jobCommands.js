import { pick } from 'es-toolkit';
import { getJobKinds, JOB_TYPES, TREATMENT_FIELD_NAMES } from '../../herd/chute/jobs.js';
import { findConsistencyErrors } from '../../herd/consistency.js';
import { createId } from '../../herd/ids.js';
import { findFieldErrors, parseRecordInput } from '../../herd/validation.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { throwIfInvalid } from '../errors.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { removePreference, writePreference } from '../preferences.js';
import { WORKABLE_ANIMALS } from '../queries/animals.js';
import { getJobName, getJobPrefix, getPrefixRange, getRosterName, readJob } from './jobStorage.js';

/** A heifer that was added to the cows is still weighed on her calf record. */
function listRosterConditions(job) {
  const { weighing } = JOB_TYPES[job.type];
  return [
    [`kind IN ${JSON_LIST}`, JSON.stringify(getJobKinds(job))],
    weighing
      ? [
          "status = 'alive' AND season = ? AND instr(missing_weights, ?)",
          job.season,
          weighing.weightField,
        ]
      : ['is_present = 1'],
    job.type === 'ai' && ["status <> 'pregnant'"],
    job.pasture && ['pasture = ?', job.pasture],
  ].filter(Boolean);
}

/** The roster is a snapshot, because working an animal changes what the conditions test. */
async function writeRoster(context, job) {
  requireCompleteCache(context);
  const { sql, herdKey } = context;
  const conditions = listRosterConditions(job);
  const animalIds = await selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM ${WORKABLE_ANIMALS}
     AND ${conditions.map(([condition]) => condition).join(' AND ')}`,
    [herdKey, ...conditions.flatMap(([, ...parameters]) => parameters)],
  );
  await writePreference(sql, getRosterName(job), animalIds);
}

/** Reports what would otherwise refuse every entry of the job. */
function validateJob({ herd, today }, { date, service, treatment }) {
  const event = { ...treatment, date };
  throwIfInvalid({
    ...(treatment && !treatment.product && { product: 'Product is required' }),
    ...findConsistencyErrors(herd, { ...event, table: 'healthEvents' }, { today }),
    ...findFieldErrors('healthEvents', event, { isCreate: false }),
    ...findFieldErrors('breedings', service, { isCreate: false }),
  });
}

/** Starts a job, or changes the shared values of the current one for its later entries. */
export async function saveChuteJob(context, { jobType, values }) {
  const hasTreatment = jobType === 'treatment' || values.hasTreatment;
  if (hasTreatment) context.requireFeature('health');
  if ((await readJob(context))?.type !== jobType) await finishChuteJob(context);
  const currentJob = await readJob(context);
  const job = {
    id: currentJob?.id ?? createId(),
    lastSequence: currentJob?.lastSequence ?? 0,
    type: jobType,
    date: values.date ?? null,
    dateConfirmedOn: context.today,
    pasture: values.pasture ?? null,
    season: values.season ?? null,
    kind: values.kind ?? null,
    service: parseRecordInput(
      'breedings',
      pick(values, ['lotId', 'sireId', 'sireName', 'technician']),
    ),
    treatment: hasTreatment
      ? parseRecordInput('healthEvents', pick(values, TREATMENT_FIELD_NAMES))
      : null,
  };
  validateJob(context, job);
  await writePreference(context.sql, getJobName(context), job);
  await writeRoster(context, job);
  return job;
}

/** Continues a job from an earlier day. Its later entries are dated `date`. */
export async function resumeChuteJob(context, { date }) {
  const job = { ...(await readJob(context)), date, dateConfirmedOn: context.today };
  await writePreference(context.sql, getJobName(context), job);
}

/** Removes the job and its list. The records that it saved stay. */
export async function finishChuteJob(context) {
  const job = await readJob(context);
  if (!job) return;
  await removePreference(context.sql, getJobName(context));
  await context.sql.runAsync(
    'DELETE FROM preferences WHERE name BETWEEN ? AND ?',
    getPrefixRange(getJobPrefix(job)),
  );
}
