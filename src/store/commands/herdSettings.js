import { ValidationError } from '../errors.js';

export async function saveHerdSettings(context, { values }) {
  const { id, ownerId } = context.settings;
  if (ownerId !== context.userId) {
    throw new ValidationError({ form: 'Only the owner can change the herd’s settings' });
  }
  await context.loadRecord(id);
  context.startAction('Edit herd settings');
  return context.saveRecord('herds', id, values).record;
}
