import {
  type SafetyPlan,
  type SafetyPlanEntry,
  type SectionKey,
  isContactSection,
  listEntries,
} from './safety-plan';

/** What the patient saw when they began to edit a section. */
export interface SafetyPlanEditBase {
  /** The last revision that the server had confirmed. */
  baseRevision: number;
  /** The section's entries, with the phone's queued edits applied. */
  baseEntries: SafetyPlanEntry[];
}

export interface SafetyPlanEdit extends SafetyPlanEditBase {
  sectionKey: SectionKey;
  entries: SafetyPlanEntry[];
  editedAt: number;
}

function getEntryKey({ text, phone }: SafetyPlanEntry): string {
  return `${text}\n${phone}`;
}

export function areEntriesEqual(first: SafetyPlanEntry[], second: SafetyPlanEntry[]): boolean {
  return first.map(getEntryKey).join('\n') === second.map(getEntryKey).join('\n');
}

/**
 * Replaces the section, or keeps the entries of both copies when another phone changed it meanwhile.
 * Returns `plan` itself when nothing changes, so a replay writes nothing.
 */
export function applySafetyPlanEdit(plan: SafetyPlan, edit: SafetyPlanEdit): SafetyPlan {
  const { sectionKey, baseRevision, baseEntries, editedAt } = edit;
  const storedEntries = listEntries(plan, sectionKey);
  const hasConflict =
    plan.revision !== baseRevision && !areEntriesEqual(storedEntries, baseEntries);
  const allEntries = hasConflict ? [...storedEntries, ...edit.entries] : edit.entries;
  const entries = [...new Map(allEntries.map((entry) => [getEntryKey(entry), entry])).values()];
  if (areEntriesEqual(entries, storedEntries)) return plan;
  return {
    ...plan,
    [sectionKey]: entries.map(({ text, phone }) =>
      isContactSection(sectionKey) ? { name: text, phone } : text
    ),
    revision: plan.revision + 1,
    updatedAt: editedAt,
  };
}
