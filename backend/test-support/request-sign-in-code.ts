import { COLLECTIONS } from '@seaglass/domain/core';

import { requestCode } from '../src/sign-in/request-code';
import { sendSignInEmail } from '../src/sign-in/send-sign-in-email';

export async function deliverSignInRequests(backend) {
  for (const after of await backend.listDocuments(COLLECTIONS.signInRequests)) {
    await sendSignInEmail.handle(backend.context, { before: null, after });
  }
}

/** Calls `requestCode`, delivers the trigger that sends its e-mail, and returns the reply. */
export async function requestSignInCode(backend, input) {
  const reply = await backend.call(requestCode, null, input);
  await deliverSignInRequests(backend);
  return reply;
}
