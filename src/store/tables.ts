import { z } from "zod";

import { queuedFeedbackSchema } from "@/model/feedback";
import { idSchema, imageNameSchema, timestampSchema } from "@/model/fields";
import { mockupSchema } from "@/model/mockup";
import { orderSchema } from "@/model/order";
import { orderDraftSchema } from "@/model/orderForm";
import { orderCells } from "@/model/orderList";
import { patchDesignSchema } from "@/model/patch";
import { deviceSettingsSchema, shopSettingsSchema } from "@/model/settings";
import { approvedDesignSchema, versionSchema } from "@/model/snapshot";

interface Table<Item, Cells> {
  /** What a message calls one record. */
  noun: string;
  schema: z.ZodType<Item>;
  /** A shop table travels in a backup and is replaced by an import. A device table does neither. */
  home: "shop" | "device";
  /** Goes with the forgotten-PIN wipe. */
  isOrderData?: true;
  /** The little that a list needs, as plain JSON. A change here needs a new format version. */
  cells: (record: Item) => Cells;
  /** Lists run from the greatest key to the least. */
  sortKey?: (record: Item) => string;
}

const table = <Item extends { id: string }, Cells extends object>(
  definition: Table<Item, Cells>,
): Table<Item, Cells> => definition;

/** One row for each setting, so that a change to one can never overwrite another. */
function settingsTable(
  home: "shop" | "device",
  shape: Record<string, z.ZodType>,
): Table<{ id: string; value: unknown }, { value: unknown }> {
  const schema = z
    .object({ id: z.enum(Object.keys(shape)), value: z.unknown() })
    .refine(({ id, value }) => shape[id]?.safeParse(value).success, { path: ["value"] });
  return { noun: "setting", schema, home, cells: ({ value }) => ({ value }) };
}

const definitions = {
  mockups: table({
    noun: "mockup",
    schema: mockupSchema,
    home: "shop",
    cells: ({ title, customerName, thumbnailUri, hatModelId, colorwayId, version, updatedAt }) => ({
      title,
      customerName,
      thumbnailUri,
      hatModelId,
      colorwayId,
      version,
      updatedAt,
    }),
    sortKey: (mockup) => mockup.updatedAt,
  }),
  patches: table({
    noun: "patch",
    schema: patchDesignSchema.extend({ thumbnailUri: imageNameSchema }),
    home: "shop",
    cells: ({ name, material, widthIn, heightIn, thumbnailUri, updatedAt }) => ({
      name,
      material,
      widthIn,
      heightIn,
      thumbnailUri,
      updatedAt,
    }),
    sortKey: (patch) => patch.updatedAt,
  }),
  versions: table({ noun: "earlier version", schema: versionSchema, home: "shop", cells: () => ({}) }),
  orders: table({
    noun: "order",
    schema: orderSchema,
    home: "shop",
    isOrderData: true,
    cells: (order) => ({
      ...orderCells(order),
      mockupIds: [...new Set(order.lines.flatMap((line) => line.mockupId ?? []))],
    }),
    sortKey: (order) => String(order.number).padStart(16, "0"),
  }),
  approvedDesigns: table({
    noun: "approved design",
    schema: approvedDesignSchema,
    home: "shop",
    isOrderData: true,
    cells: ({ orderId }) => ({ orderId }),
  }),
  settings: settingsTable("shop", shopSettingsSchema.shape),
  deviceSettings: settingsTable("device", deviceSettingsSchema.shape),
  outbox: table({
    noun: "feedback message",
    schema: queuedFeedbackSchema,
    home: "device",
    cells: ({ feedback, createdAt }) => ({ message: feedback.message, createdAt }),
    sortKey: (queued) => queued.createdAt,
  }),
  drafts: table({
    noun: "draft",
    schema: z.object({ id: idSchema, mockup: mockupSchema, savedAt: timestampSchema }),
    home: "device",
    cells: () => ({}),
    sortKey: (draft) => draft.savedAt,
  }),
  orderDrafts: table({
    noun: "order draft",
    schema: orderDraftSchema,
    home: "device",
    isOrderData: true,
    cells: ({ values }) => ({ customerName: values.customerName }),
    sortKey: (draft) => draft.savedAt,
  }),
};

type Definitions = typeof definitions;

export type TableName = keyof Definitions;
export type RecordOf<Name extends TableName> = z.infer<Definitions[Name]["schema"]>;
type CellsOf<Name extends TableName> = ReturnType<Definitions[Name]["cells"]>;

/** A record as a list has it. */
export type RowOf<Name extends TableName> = CellsOf<Name> & { id: string; sortKey: string };

export const TABLES = definitions as { [Name in TableName]: Table<RecordOf<Name>, CellsOf<Name>> };
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const SHOP_TABLES = TABLE_NAMES.filter((name) => TABLES[name].home === "shop");
