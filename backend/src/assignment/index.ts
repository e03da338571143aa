import type { FeatureFunctions } from '../core';
import { assignExpert, previewAssignment } from './assign-expert';
import { listAssignments } from './list-assignments';

export const assignmentFunctions: FeatureFunctions = {
  callables: [assignExpert, previewAssignment, listAssignments],
};
