import type { Mockup } from "@/model/mockup";
import { newMockup } from "@/model/newMockup";
import type { Order, OrderLine } from "@/model/order";
import type { LogoLayer, TextLayer } from "@/model/patch";

export const SAMPLE_LOGO_PX = 256;

const HAT = { hatModelId: "richardson-112", colorwayId: "heather-grey_black" };
const CUSTOMERS = [
  "Peña Roofing",
  "Łódź Rowing Club",
  "Nguyễn & Sons",
  "Cedar Creek Ranch",
  "North Fork Brewing",
];

const customerOf = (index: number): string => `${CUSTOMERS[index % CUSTOMERS.length]} ${index}`;
const timeOf = (index: number): string => new Date(Date.UTC(2026, 0, 1, 9, index)).toISOString();

export interface SampleImages {
  logo?: string;
  photo?: string;
  thumbnail?: string;
}

function sampleText(content: string): TextLayer {
  const look = { font: "oswald", color: "#1c1512", size: 0.28, arch: 0, letterSpacing: 0, outline: null };
  return { id: "text", content, ...look, x: 0.5, y: 0.78, rotation: 0 };
}

function sampleLogo(fileUri: string): LogoLayer {
  const visible = { x: 0, y: 0, width: SAMPLE_LOGO_PX, height: SAMPLE_LOGO_PX };
  const look = { mode: "original", tint: null, threshold: 0.5, invert: false } as const;
  return { fileUri, visible, ...look, scale: 0.35, x: 0.5, y: 0.38, rotation: 0 };
}

/** The same index always gives the same mockup. */
export function sampleMockup(index: number, { logo, photo, thumbnail }: SampleImages = {}): Mockup {
  const blank = newMockup({ id: `mockup-${index}`, now: timeOf(index) }, HAT);
  const mockup: Mockup = {
    ...blank,
    title: `Crew hat ${index}`,
    customerName: customerOf(index),
    patch: { ...blank.patch, texts: [sampleText(`CREW ${index}`)], logo: logo ? sampleLogo(logo) : null },
    placements: { front: { x: 0.1, y: -0.05, scale: 0.9, rotation: 2 } },
    version: 1,
    thumbnailUri: thumbnail ?? null,
  };
  if (!photo) return mockup;
  const photoFit = { aspect: 4 / 3, spanIn: 12, curve: 0.5, turn: 0, tilt: 20, light: 0 };
  return { ...mockup, baseType: "photo", hatModelId: null, colorwayId: null, photoUri: photo, photoFit };
}

/** The same index always gives the same order, numbered from 1001. */
export function sampleOrder(
  index: number,
  mockupId: string | null = null,
  approvedDesignId: string | null = null,
): Order {
  const hats: OrderLine = {
    id: "hats",
    kind: "hat",
    description: "Leather patch trucker",
    mockupId,
    approvedDesignId,
    variant: "Heather grey",
    blank: { ...HAT, size: "OSFM" },
    quantity: 12 + (index % 37),
    unitPriceCents: 2200,
  };
  const unlinked = { mockupId: null, approvedDesignId: null, variant: "", blank: null };
  return {
    id: `order-${index}`,
    number: 1001 + index,
    customerName: customerOf(index),
    phone: "555-0100",
    email: `buyer${index}@example.com`,
    notes: "Call before pickup.",
    status: approvedDesignId ? "approved" : "pending",
    dueDate: "2026-02-21",
    discountCents: 500,
    taxPercent: 8.25,
    lines: [
      hats,
      { ...unlinked, id: "setup", kind: "logo", description: "Setup", quantity: 1, unitPriceCents: 3500 },
    ],
    payments: approvedDesignId
      ? [{ id: "deposit", amountCents: 10_000, date: "2026-01-02", note: "Deposit" }]
      : [],
    approvedAt: approvedDesignId ? timeOf(index) : null,
    createdAt: timeOf(index),
    updatedAt: timeOf(index),
  };
}
