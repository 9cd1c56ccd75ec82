import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";
import { mockupSchema } from "./mockup";

/** How many earlier versions a mockup keeps: its first and its latest. */
export const MAX_VERSIONS = 20;

/** A mockup as it was before a save changed its design. Never edited. Its id is the mockup's, "/" and a number. */
export const versionSchema = z.object({ id: z.string().min(1), mockup: mockupSchema });

/** A mockup as the customer approved it for an order. Never edited, and outlives the mockup. */
export const approvedDesignSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  mockup: mockupSchema,
  approvedAt: timestampSchema,
});

export type Version = z.infer<typeof versionSchema>;
export type ApprovedDesign = z.infer<typeof approvedDesignSchema>;
