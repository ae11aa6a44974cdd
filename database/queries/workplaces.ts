import { payTerms, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

/** Returns active and archived workplaces, oldest first. */
export function listWorkplaces(database: AppDatabase): WorkplaceWithTerms[] {
  const termsRows = database.select().from(payTerms).orderBy(payTerms.validFromMonth).all();
  return database
    .select()
    .from(workplaces)
    .orderBy(workplaces.createdAt, workplaces.id)
    .all()
    .map((workplace) => ({
      ...workplace,
      terms: termsRows.filter((terms) => terms.workplaceId === workplace.id),
    }));
}

export function findWorkplace(database: AppDatabase, id: string): WorkplaceWithTerms | undefined {
  return listWorkplaces(database).find((workplace) => workplace.id === id);
}

export function getWorkplace(database: AppDatabase, id: string): WorkplaceWithTerms {
  const workplace = findWorkplace(database, id);
  if (!workplace) throw new Error(`no workplace has id ${id}`);
  return workplace;
}
