import { prepareOnce } from '~/database/prepareOnce';
import { payTerms, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

const getTermsQuery = prepareOnce((database) =>
  database.select().from(payTerms).orderBy(payTerms.validFromMonth).prepare()
);

const getWorkplacesQuery = prepareOnce((database) =>
  database.select().from(workplaces).orderBy(workplaces.createdAt, workplaces.id).prepare()
);

/** Returns active and archived workplaces, oldest first. */
export function listWorkplaces(database: AppDatabase): WorkplaceWithTerms[] {
  const termsRows = getTermsQuery(database).all();
  return getWorkplacesQuery(database)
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
