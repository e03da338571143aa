import type { FeatureFunctions } from '../core';
import { applyAbsences } from './apply-absences';
import { assignCover } from './assign-cover';
import { saveAbsence } from './save-absence';

export const absenceFunctions: FeatureFunctions = {
  callables: [saveAbsence, assignCover],
  jobs: [applyAbsences],
};
