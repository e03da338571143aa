import type { BackendContext } from '../../backend/src/core';
import { seedAccounts } from './accounts-seed';
import { seedAdministration } from './admin-seed';
import { seedAppointments } from './appointment-seed';
import { seedCompanion } from './companion-seed';
import { seedHealth } from './health-seed';
import { seedHistory } from './history-seed';
import { seedJournal } from './journal-seed';
import { seedMedications } from './medication-seed';
import { seedMessages } from './message-seed';
import { seedAlerts } from './notification-seed';
import { seedPointsBalances } from './points-seed';

/** Fills an empty database. Triggers must be off, because each seed writes its own derived data. */
export async function seedClinic(context: BackendContext): Promise<void> {
  const clinic = await seedAccounts(context);
  await seedHistory(context, clinic);
  await seedAppointments(context, clinic);
  await seedMessages(context, clinic);
  await seedAlerts(context, clinic);
  await seedMedications(context, clinic);
  await seedAdministration(context, clinic);
  await seedCompanion(context, clinic);
  await seedHealth(context, clinic);
  await seedJournal(context, clinic);
  await seedPointsBalances(context, clinic);
}
