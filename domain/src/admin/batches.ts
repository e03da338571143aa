import { z } from 'zod/v3';

import { idSchema } from '../core';

/** The most records that one admin call changes. The portal splits larger jobs. */
export const ADMIN_BATCH_SIZE = 100;

export const idBatchSchema = z
  .array(idSchema)
  .min(1)
  .max(ADMIN_BATCH_SIZE)
  .transform((ids) => [...new Set(ids)]);

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize)
  );
}
