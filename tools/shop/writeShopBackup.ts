import { createHash } from "node:crypto";
import { open } from "node:fs/promises";

import sharp from "sharp";

import { createBackupWriter, type BackupWriter } from "@/store/backup/backupWriter";
import type { RecordOf, TableName } from "@/store/tables";

import { SAMPLE_LOGO_PX, sampleMockup, sampleOrder } from "./sampleRecords";

export interface ShopSize {
  mockups: number;
  orders: number;
  patches?: number;
  /** How many of the mockups are on a photo of their own, and how long each photo's file is. */
  photos?: number;
  photoBytes?: number;
}

/** One record in this many has an earlier version, or an approved design. */
const SNAPSHOT_EVERY = 10;

const CAP = '<path d="M90 190a110 120 0 0 1 220 0l50 35H60z" fill="#3d4a5c"/>';

function drawing(width: number, height: number, shapes: string): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

/** Images are made again as they are written, so a large shop is never in memory. */
type ImageMakers = Map<string, () => Buffer>;

function nameImage(makers: ImageMakers, extension: string, make: () => Buffer): string {
  const name = `${createHash("sha256").update(make()).digest("hex")}.${extension}`;
  makers.set(name, make);
  return name;
}

async function addRecords(writer: BackupWriter, makers: ImageMakers, size: ShopSize): Promise<void> {
  const { mockups, orders, patches = 0, photos = 0, photoBytes = 0 } = size;
  const ring = '<circle cx="128" cy="128" r="100" fill="none" stroke="#123a6b" stroke-width="56"/>';
  const logoFile = await drawing(SAMPLE_LOGO_PX, SAMPLE_LOGO_PX, ring).png().toBuffer();
  const capFile = await drawing(400, 300, CAP).flatten({ background: "#e9e7e3" }).jpeg().toBuffer();
  const logo = nameImage(makers, "png", () => logoFile);
  // Bytes after a JPEG's end are ignored, so they make each copy a file of its own.
  const capNamed = (tag: string, bytes = 0): string =>
    nameImage(makers, "jpg", () =>
      Buffer.concat([capFile, Buffer.alloc(Math.max(tag.length, bytes - capFile.length), tag)]),
    );
  const mockupAt = (index: number): RecordOf<"mockups"> => {
    const photo = index < photos ? capNamed(`photo ${index};`, photoBytes) : undefined;
    return {
      ...sampleMockup(index, { logo, photo, thumbnail: capNamed(`mockup ${index}`) }),
      version: index % SNAPSHOT_EVERY ? 1 : 2,
    };
  };
  const add = <Name extends TableName>(table: Name, record: RecordOf<Name>): Promise<void> =>
    writer.addRecord(table, record);
  const isApproved = (index: number): boolean => mockups > 0 && index % SNAPSHOT_EVERY === 0;

  for (let index = 0; index < mockups; index++) await add("mockups", mockupAt(index));
  for (let index = 0; index < mockups; index += SNAPSHOT_EVERY) {
    const mockup = { ...mockupAt(index), placements: {}, version: 1 };
    await add("versions", { id: `${mockup.id}/000001`, mockup });
  }
  for (let index = 0; index < patches; index++) {
    const { patch } = sampleMockup(index, { logo });
    await add("patches", { ...patch, id: `patch-${index}`, name: `Crew patch ${index}`, thumbnailUri: logo });
  }
  for (let index = 0; index < orders; index++) {
    const mockupId = mockups > 0 ? `mockup-${index % mockups}` : null;
    await add("orders", sampleOrder(index, mockupId, isApproved(index) ? `approved-${index}` : null));
  }
  for (let index = 0; index < orders; index++) {
    if (!isApproved(index)) continue;
    const { id: orderId, createdAt: approvedAt } = sampleOrder(index);
    await add("approvedDesigns", {
      id: `approved-${index}`,
      orderId,
      mockup: mockupAt(index % mockups),
      approvedAt,
    });
  }
  const settings = {
    nextOrderNumber: sampleOrder(orders).number,
    shopName: "Sample Hat Shop",
    shopLogoUri: logo,
  };
  for (const [id, value] of Object.entries(settings)) await add("settings", { id, value });
}

/** Writes the backup of a made-up shop, for tests and benchmarks to bring in through the real import. */
export async function writeShopBackup(path: string, size: ShopSize): Promise<void> {
  const file = await open(path, "w");
  try {
    const writer = createBackupWriter((bytes) => file.appendFile(bytes), "2026-06-01T12:00:00.000Z");
    const makers: ImageMakers = new Map();
    await addRecords(writer, makers, size);
    await writer.finish(
      async (name) => makers.get(name)?.() ?? null,
      () => undefined,
    );
  } finally {
    await file.close();
  }
}
