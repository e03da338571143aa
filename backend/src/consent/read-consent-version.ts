import type { ClinicConfig } from '@seaglass/domain/consent';
import { CLINIC_CONFIG_PATH } from '@seaglass/domain/core';

import { type BackendContext, readDocument } from '../core';

export async function readConsentVersion(context: BackendContext): Promise<string> {
  const config = await readDocument<ClinicConfig>(context, CLINIC_CONFIG_PATH);
  if (!config) throw new Error(`${CLINIC_CONFIG_PATH} is missing. Run the first-admin script.`);
  return config.consentVersion;
}
