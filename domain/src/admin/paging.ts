import { z } from 'zod/v3';

import { idSchema } from '../core';

export const ADMIN_PAGE_SIZE = 25;

/** The sort value and the id of the last row of the previous page. Null is the first page. */
export const pageCursorSchema = z
  .object({ sortValue: z.union([z.string().max(200), z.number()]), id: idSchema })
  .nullable();
export type PageCursor = z.infer<typeof pageCursorSchema>;

export interface Page<Row> {
  rows: Row[];
  totalCount: number;
  nextCursor: PageCursor;
}

export function createPageSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({
    rows: z.array(rowSchema),
    totalCount: z.number(),
    nextCursor: pageCursorSchema,
  });
}
