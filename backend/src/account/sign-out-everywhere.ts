import { signOutEverywhereContract } from '@seaglass/domain/account';
import { getUserPath } from '@seaglass/domain/core';
import { FieldValue } from 'firebase-admin/firestore';

import { defineCallable } from '../core';
import { removeDeviceTokens } from '../notification/device-tokens';

export const signOutEverywhere = defineCallable(
  signOutEverywhereContract,
  async (context, { caller }) => {
    // The sessions end last, because the caller cannot retry afterwards.
    await removeDeviceTokens(context, caller.id);
    await context.firestore
      .doc(getUserPath(caller.id))
      .update({ sessionVersion: FieldValue.increment(1) });
    return {};
  }
);
