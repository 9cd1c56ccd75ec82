import { z } from "zod";

import { hexSchema } from "@/model/fields";
import { HAT_STYLES } from "@/model/hat";

export const hatFactsSchema = z.object({
  brand: z.string(),
  model: z.string(),
  name: z.string(),
  style: z.enum(HAT_STYLES),
  construction: z.object({
    panels: z.number().optional(),
    structured: z.boolean().optional(),
    bill: z.enum(["curved", "flat", "none"]),
    back: z.enum(["mesh", "fabric", "knit"]),
    closure: z.enum(["snapback", "stretch", "hook-and-loop", "buckle", "none"]).optional(),
    cuff: z.boolean().optional(),
    pom: z.boolean().optional(),
    visor: z.boolean().optional(),
    rope: z.boolean().optional(),
    foam: z.boolean().optional(),
  }),
  sizes: z.array(z.string()).min(1),
  colorways: z.array(z.string()).min(1),
});

export const colorFactsSchema = z.object({
  hex: hexSchema,
  kind: z.enum(["solid", "heather", "camo", "pattern"]),
  byBrand: z.record(z.string(), hexSchema).optional(),
});

export type HatFacts = z.infer<typeof hatFactsSchema>;
export type ColorFacts = z.infer<typeof colorFactsSchema>;
