import { withPhoto } from "@/model/edits";
import { withMaterial } from "@/model/finishes";
import { MATERIALS } from "@/model/patch";
import { usualPhotoFit } from "@/model/photoSurface";
import { defaultPlacement, placementOn } from "@/model/placement";
import { surfaceOf } from "@/render/surfaces";
import { readDraft } from "@/store/drafts";
import { keepDraft } from "@/store/editorDraft";
import { applyPatchToEditor, editMockup, editorMockup, openEditor } from "@/store/editorSession";
import { deleteMockup, renameMockup, saveMockup } from "@/store/mockups";
import { openStore } from "@/store/open";
import { readPatch, savePatch } from "@/store/patches";
import * as dialogs from "@/ui/dialogs";

import device from "../../../jest/device";
import { freshPhone, imageBytes, storeImage } from "../../../jest/shop";
import { sampleMockup } from "../../../tools/shop/sampleRecords";
import { currentMockup, editSaved } from "./savedActions";

const THUMBNAIL = imageBytes("thumbnail");
const SIDE = { x: -0.2, y: 0.1, scale: 0.6, rotation: -12 };
const retitle = (title) => editMockup((mockup) => ({ ...mockup, title }));

beforeEach(freshPhone);

test.each([...MATERIALS, "photo"])(
  "acceptance 5 and 6: %s reopens unchanged, and its patch goes on another hat",
  async (kind) => {
    const base = sampleMockup(0, { logo: await storeImage("logo") });
    const mockup =
      kind === "photo"
        ? withPhoto(base, await storeImage("hat", "jpg"), usualPhotoFit(1.5), SIDE)
        : {
            ...base,
            patch: withMaterial(base.patch, kind, null),
            placements: { ...base.placements, side: SIDE },
          };
    const { thumbnailUri, updatedAt, version } = await saveMockup(mockup, THUMBNAIL);
    const { id, createdAt, updatedAt: patchUpdatedAt } = await savePatch(mockup.patch, THUMBNAIL);

    await openStore();
    await editSaved(mockup.id);
    expect(editorMockup()).toEqual({ ...mockup, thumbnailUri, updatedAt, version });

    openEditor({ ...sampleMockup(1), hatModelId: "yp-classics-1501kc", colorwayId: "gold" });
    applyPatchToEditor(await readPatch(id));
    const beanie = editorMockup();
    const surface = surfaceOf(beanie, "front");
    expect(beanie.patch).toEqual({ ...mockup.patch, id, createdAt, updatedAt: patchUpdatedAt });
    expect(placementOn(beanie, "front", surface)).toEqual(defaultPlacement(beanie.patch, surface));
  },
);

test("the current mockup follows a rename and a delete", async () => {
  const { id } = await saveMockup(sampleMockup(0), THUMBNAIL);
  await editSaved(id);
  await renameMockup(id, "Renamed");
  expect((await currentMockup()).title).toBe("Renamed");
  await deleteMockup(id);
  expect(await currentMockup()).toBeNull();
});

test("opening a mockup that has a draft asks first", async () => {
  const { id, title } = await saveMockup(sampleMockup(0), THUMBNAIL);
  await editSaved(id);
  retitle("Drafted");
  await keepDraft();
  const choose = jest.spyOn(dialogs, "choose");
  const open = async (answer) => {
    openEditor(sampleMockup(1));
    choose.mockResolvedValueOnce(answer);
    return [await editSaved(id), editorMockup().title, (await readDraft()) !== null];
  };
  expect(await open(null)).toEqual([false, sampleMockup(1).title, true]);
  expect(await open("restore")).toEqual([true, "Drafted", true]);
  expect(await open("discard")).toEqual([true, title, false]);
});

test("a draft that a full disk refused is written by the next try, and goes once the edit is undone", async () => {
  const mockup = sampleMockup(0);
  openEditor(mockup);
  retitle("Drafted");
  device.beforeWrite = () => {
    throw new Error("database or disk is full");
  };
  await expect(keepDraft()).rejects.toThrow("full");
  device.beforeWrite = null;
  void keepDraft();
  await keepDraft();
  expect((await readDraft()).mockup.title).toBe("Drafted");
  retitle(mockup.title);
  await keepDraft();
  expect(await readDraft()).toBeNull();
});
