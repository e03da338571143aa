import { getDataKeyContract } from '@seaglass/domain/sign-in';

import { defineCallable } from '../core';
import { readDataKey } from './data-key';

export const getDataKey = defineCallable(getDataKeyContract, async (context, { caller }) => ({
  dataKey: await readDataKey(context, caller.id),
}));
