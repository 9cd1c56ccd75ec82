import { hatLabel } from "@/catalog/hats";
import { fileName } from "@/model/fileName";
import { furtherHats } from "@/model/lineup";
import type { Mockup } from "@/model/mockup";
import type { SheetPlan, SizeIn } from "@/model/sheetLayout";
import { contactLine } from "@/model/shopProfile";
import { share } from "@/platform/share";
import type { OutgoingFile } from "@/platform/share.types";
import { type MadePatch, madePatches } from "@/render/surfaces";
import { getSettings } from "@/store/settings";

const named = (mockup: Mockup, what: string, extension: string): string =>
  fileName([mockup.customerName, mockup.title, what], extension);

const svgFile = (mockup: Mockup, what: string, svg: string): OutgoingFile => ({
  name: named(mockup, what, "svg"),
  bytes: new TextEncoder().encode(svg),
  mimeType: "image/svg+xml",
});

export async function shareCutFile(mockup: Mockup, { angle, placement }: MadePatch): Promise<void> {
  const { cutFile, laserJob } = await import("@/documents/cutFile");
  await share.file(svgFile(mockup, `${angle} cut`, cutFile(await laserJob(mockup.patch, placement.scale))));
}

/** Full sheets are all alike, so there is one file for them, named with how many times to run it. */
export async function shareSheets(
  mockup: Mockup,
  made: MadePatch,
  sheet: SizeIn,
  plan: SheetPlan,
): Promise<void> {
  const { laserJob, sheetFile } = await import("@/documents/cutFile");
  const job = await laserJob(mockup.patch, made.placement.scale);
  const files = [
    { count: plan.centers.length, runs: plan.fullSheets },
    { count: plan.leftOver, runs: 1 },
  ]
    .filter(({ count, runs }) => count * runs > 0)
    .map(({ count, runs }) =>
      svgFile(mockup, `${made.angle} sheet of ${count} cut ${runs}x`, sheetFile(job, sheet, plan, count)),
    );
  await (files.length === 1 ? share.file(files[0]!) : share.files(files, ""));
}

export async function shareEngravingPng(mockup: Mockup, { angle, placement }: MadePatch): Promise<void> {
  const { engravingPng } = await import("@/documents/engravingPng");
  const bytes = await engravingPng(mockup.patch, placement.scale);
  await share.file({ name: named(mockup, `${angle} engraving`, "png"), bytes, mimeType: "image/png" });
}

export async function shareVendorSheet(mockup: Mockup, quantity: number | null): Promise<void> {
  const { vendorSheet } = await import("@/documents/vendorSheet");
  const { shopName, shopContact, units } = getSettings();
  const own = mockup.baseType === "photo" ? "The customer's own hat" : hatLabel(mockup);
  const bytes = await vendorSheet({
    patch: mockup.patch,
    baseType: mockup.baseType,
    made: madePatches(mockup),
    title: mockup.title || mockup.patch.name || "Hat patch",
    hat: [own, ...furtherHats(mockup).map(hatLabel)].join("\n"),
    quantity,
    shop: contactLine(`${shopName}\n${shopContact}`),
    units,
  });
  await share.file({ name: named(mockup, "vendor sheet", "pdf"), bytes, mimeType: "application/pdf" });
}
