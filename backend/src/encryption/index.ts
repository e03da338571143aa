import type { FeatureFunctions } from '../core';
import { rewrapDataKeys } from './data-key';
import { getDataKey } from './get-data-key';

export { decryptText, encryptText } from './cipher';
export { addDataKey, readDataKey } from './data-key';
export { createKeyedHash } from './keyed-hash';

export const encryptionFunctions: FeatureFunctions = {
  callables: [getDataKey],
  jobs: [rewrapDataKeys],
};
