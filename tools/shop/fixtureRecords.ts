import type { Mockup } from "@/model/mockup";
import { orderValues } from "@/model/orderForm";
import type { Settings } from "@/model/settings";
import { put, type Change } from "@/store/commit";

import { sampleMockup, sampleOrder } from "./sampleRecords";

const SAVED_AT = "2026-06-01T12:00:00.000Z";
const BEANIE = { hatModelId: "yp-classics-1501kc", colorwayId: "gold" };

/** Every setting, none at its default. */
export const fixtureSettings = (shopLogoUri: string): Settings => ({
  appearance: "dark",
  lockTimeoutMin: 15,
  units: "mm",
  currency: "CAD",
  shopName: "Sample Hat Shop",
  shopContact: "555-0100\nshop@example.com",
  shopLogoUri,
  defaultTaxPercent: 8.875,
  terms: "Half is due on approval.",
  priceBreaks: [{ minQuantity: 12, unitPriceCents: 2200 }],
  nextOrderNumber: 1003,
  favoriteHatIds: [BEANIE.hatModelId],
  recentHats: [BEANIE],
  recentColors: ["#123a6b"],
  laserSheet: { widthIn: 20, heightIn: 10 },
  tourDone: true,
  pinSet: true,
  crashReports: true,
  lastBackupAt: SAVED_AT,
  backupPutOffAt: SAVED_AT,
});

/** Fills in all that the sample mockups leave empty. */
function elaborateMockup(logo: string): Mockup {
  const plain = sampleMockup(2, { logo, thumbnail: logo });
  const { patch, placements } = plain;
  const lettering = {
    arch: 0.6,
    letterSpacing: 0.1,
    fitSize: 0.4,
    outline: { color: "#ffffff", width: 0.1 },
  };
  return {
    ...plain,
    id: "elaborate",
    title: "Elaborate",
    lineup: [BEANIE],
    placements: { ...placements, side: { x: 0.2, y: 0.1, scale: 0.4, rotation: -8 } },
    leftOff: ["top"],
    patch: {
      ...patch,
      shapeType: "custom",
      presetId: null,
      outline: [
        [0, 0],
        [1, 0],
        [1, 0.7],
        [0.5, 1],
        [0, 0.7],
      ],
      cornerRadiusIn: 0.1,
      material: "embroidered",
      borderStyle: "satin",
      stitchType: "double",
      texts: patch.texts.map((text) => ({ ...text, ...lettering })),
      logo: patch.logo && { ...patch.logo, mode: "oneColor", tint: "#b23a06", invert: true },
    },
  };
}

/** What the sample shop lacks, so that the fixtures hold every table and every field. */
export const fixtureChanges = (logo: string): Change[] => [
  put("mockups", elaborateMockup(logo)),
  put("drafts", { id: "mockup-3", mockup: sampleMockup(3), savedAt: SAVED_AT }),
  put("orderDrafts", { id: "order-2", values: orderValues(sampleOrder(2), "."), savedAt: SAVED_AT }),
  put("outbox", {
    id: "3f0e7a52-6c1d-4b8e-9a47-2d5c8e1b6f90",
    feedback: { message: "More visors", email: "shop@example.com" },
    createdAt: SAVED_AT,
  }),
];
