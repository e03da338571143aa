import { z } from 'zod/v3';

import { ROLES, defineContract, emptySchema, idSchema } from '../core';

export const COORDINATION_ITEM_LIMIT = 50;
export const COORDINATION_WINDOW_DAY_COUNT = 14;

/** The schema drops every other key, so no clinical field can reach an admin by accident. */
const coordinationItemSchema = z.object({
  id: z.string(),
  /** The person whom the item is about. */
  userId: idSchema,
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  /** The patient's covering expert during an absence, and otherwise the assigned one. */
  expert: z.object({ displayName: z.string(), email: z.string() }).nullable(),
  /** The time that the section is sorted by, such as a flag's arrival or an appointment's start. */
  timestamp: z.number(),
  isUrgent: z.boolean(),
});
export type CoordinationItem = z.infer<typeof coordinationItemSchema>;

const sectionSchema = z.object({ totalCount: z.number(), items: z.array(coordinationItemSchema) });
export type CoordinationSection = z.infer<typeof sectionSchema>;

const careCoordinationSchema = z.object({
  overdueFlags: sectionSchema,
  unassignedPatients: sectionSchema,
  uncoveredAbsences: sectionSchema,
  unansweredRequests: sectionSchema,
  noShows: sectionSchema,
  unusedInvitations: sectionSchema,
  failedDeliveries: sectionSchema,
});
export type CareCoordination = z.infer<typeof careCoordinationSchema>;

export const getCareCoordinationContract = defineContract({
  name: 'getCareCoordination',
  roles: ['admin'],
  input: emptySchema,
  output: careCoordinationSchema,
});
