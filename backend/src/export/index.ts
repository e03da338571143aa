import type { FeatureFunctions } from '../core';
import { listExportRecords } from './list-export-records';

export const exportFunctions: FeatureFunctions = { callables: [listExportRecords] };
