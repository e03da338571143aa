import { listAssignmentsContract } from '@seaglass/domain/admin';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { Assignment } from '@seaglass/domain/patient';

import { createNameLookup, filterQuery, readPage } from '../admin/queries';
import { defineCallable } from '../core';

export const listAssignments = defineCallable(
  listAssignmentsContract,
  async (context, { input }) => {
    const { cursor, ...filters } = input;
    const query = filterQuery(context.firestore.collection(COLLECTIONS.assignments), filters);
    const page = await readPage<Assignment>(query, ['startAt', 'desc'], cursor);
    const getName = await createNameLookup(
      context,
      page.rows.flatMap(({ patientId, expertId, assignedBy }) => [patientId, expertId, assignedBy])
    );
    const rows = page.rows.map((assignment) => ({
      ...assignment,
      patientName: getName(assignment.patientId),
      expertName: getName(assignment.expertId),
      assignedByName: getName(assignment.assignedBy),
    }));
    return { ...page, rows };
  }
);
