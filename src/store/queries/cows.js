import { getCowStatus } from '../../herd/cowStatus.js';

/** The Cow form's initial values: the cow with `id`, or the defaults for a new one. */
export async function getCowFormValues(reader, { id }) {
  const cow = await reader.loadFamily(id);
  if (!cow) return { status: 'active', breed: reader.settings.defaultBreed };
  return { ...cow, status: getCowStatus(reader.herd, cow) };
}
