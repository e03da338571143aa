import { z } from 'zod/v3';

import { defineContract, emptySchema } from '../core';

/** The version of the health consent text, which ships with the app. */
export const HEALTH_CONSENT_VERSION = '1';

export const acceptHealthConsentContract = defineContract({
  name: 'acceptHealthConsent',
  roles: ['patient'],
  input: z.object({ documentVersion: z.string().min(1).max(40) }),
  output: emptySchema,
  errorMessages: { outdated_consent: 'This text has changed. Please update Seaglass first.' },
});

export const withdrawHealthConsentContract = defineContract({
  name: 'withdrawHealthConsent',
  roles: ['patient'],
  input: emptySchema,
  output: emptySchema,
});

export const deleteHealthSamplesContract = defineContract({
  name: 'deleteHealthSamples',
  roles: ['patient'],
  input: emptySchema,
  output: emptySchema,
  errorMessages: { consent_active: 'Stop sharing your health data first.' },
});
