import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { placementOn } from "@/model/placement";
import { IMAGE_TYPES } from "@/platform/encode.types";
import type { OutgoingFile } from "@/platform/share.types";
import { logoPicture, mockupPicture, patchPicture } from "@/render/pictures";
import { FULL_DETAIL } from "@/render/scene/loadScene";
import { surfaceOf } from "@/render/surfaces";

export interface Reference {
  subject: "mockup" | "patch" | "logo";
  label: string;
  draw(this: void, sizePx: number, hurried?: boolean): Promise<Uint8Array>;
}

/** Image apps scale larger pictures down, and some refuse them. */
const SHARE_OF_FULL_SIZE = 0.75;

/** In the order that the prompt numbers them. */
export function referencesOf(mockup: Mockup, angle: Angle): Reference[] {
  const { patch } = mockup;
  const { logo } = patch;
  const scale = placementOn(mockup, angle, surfaceOf(mockup, angle))?.scale;
  const studio = { background: "studio", format: "png" } as const;
  const references: Reference[] = [
    {
      subject: "mockup",
      label: "Mockup",
      draw: (sizePx, hurried) => mockupPicture(mockup, angle, { ...studio, sizePx, hurried }),
    },
    { subject: "patch", label: "Patch", draw: (sizePx) => patchPicture(patch, { ...studio, sizePx, scale }) },
  ];
  if (logo) references.push({ subject: "logo", label: "Logo", draw: (sizePx) => logoPicture(logo, sizePx) });
  return references;
}

/** Named by number and not by title, which often names the customer. */
export async function referenceFiles(references: Reference[]): Promise<OutgoingFile[]> {
  const files: OutgoingFile[] = [];
  for (const [index, { subject, draw }] of references.entries()) {
    const bytes = await draw(FULL_DETAIL.sizePx * SHARE_OF_FULL_SIZE);
    files.push({ name: `image-${index + 1}-${subject}.png`, bytes, mimeType: IMAGE_TYPES.png });
  }
  return files;
}
