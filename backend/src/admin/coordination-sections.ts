import {
  COORDINATION_ITEM_LIMIT,
  type CoordinationItem,
  type CoordinationSection,
} from '@seaglass/domain/admin';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';
import type { Query } from 'firebase-admin/firestore';

import { type BackendContext, readQuery } from '../core';
import { countDocuments, readDocumentsById } from './queries';

export type CoordinationFact = Pick<CoordinationItem, 'id' | 'userId' | 'timestamp'> &
  Partial<Pick<CoordinationItem, 'isUrgent'>>;

/** Adds names and contact details to the first `facts`. A deleted account is left out. */
export async function buildSection(
  context: BackendContext,
  facts: CoordinationFact[],
  totalCount = facts.length
): Promise<CoordinationSection> {
  const shownFacts = facts.slice(0, COORDINATION_ITEM_LIMIT);
  const userIds = shownFacts.map((fact) => fact.userId);
  const [users, patients] = await Promise.all([
    readDocumentsById<User>(context, COLLECTIONS.users, userIds),
    readDocumentsById<Patient>(context, COLLECTIONS.patients, userIds),
  ]);
  const expertIds = [...patients.values()].flatMap((patient) => patient.expertIds);
  const experts = await readDocumentsById<User>(context, COLLECTIONS.users, expertIds);

  const items = shownFacts.flatMap((fact) => {
    const user = users.get(fact.userId);
    if (!user || user.status === 'deleted') return [];
    const patient = patients.get(fact.userId);
    const expertId = patient?.expertAbsence?.coveringExpertId ?? patient?.assignedExpertId;
    return {
      isUrgent: false,
      ...fact,
      role: user.role,
      displayName: user.displayName,
      email: user.email,
      phone: patient?.phone ?? null,
      expert: experts.get(expertId ?? '') ?? null,
    };
  });
  return { totalCount: totalCount - (shownFacts.length - items.length), items };
}

export async function readSection<Data>(
  context: BackendContext,
  query: Query,
  createFact: (data: Data) => CoordinationFact
): Promise<CoordinationSection> {
  const [documents, totalCount] = await Promise.all([
    readQuery<Data>(query.limit(COORDINATION_ITEM_LIMIT)),
    countDocuments(query),
  ]);
  return buildSection(context, documents.map(createFact), totalCount);
}
