import { getProfile } from '~/database/queries/profile';
import type { DatabaseContext } from '~/services/databaseContext';

export function readDocumentMetadata({ database, today }: DatabaseContext) {
  const { name, crm } = getProfile(database);
  return { author: { name, crm }, issuedOn: today };
}
