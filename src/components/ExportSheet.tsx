import Share from "lucide-react-native/icons/share";
import { lazy, type ReactNode, Suspense, useState } from "react";

import { hatLabel } from "@/catalog/hats";
import { fileName } from "@/model/fileName";
import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { IMAGE_TYPES, type ImageFormat } from "@/platform/encode.types";
import { share } from "@/platform/share";
import { allAnglesPicture, type Background, mockupPicture, patchPicture } from "@/render/pictures";
import { FULL_DETAIL } from "@/render/scene/loadScene";
import { madePatches } from "@/render/surfaces";
import { Button } from "@/ui/Button";
import { Segmented } from "@/ui/Segmented";
import { Sheet } from "@/ui/Sheet";
import { useTask } from "@/ui/useTask";

const ProductionFiles = lazy(async () => ({ default: (await import("./ProductionFiles")).ProductionFiles }));

const SUBJECTS = [
  { value: "view", label: "This view" },
  { value: "all-angles", label: "All angles" },
  { value: "patch", label: "Patch alone" },
] as const;
const BACKGROUNDS = [
  { value: "studio", label: "Studio" },
  { value: "white", label: "White" },
  { value: "transparent", label: "Transparent" },
] as const;
const FORMATS = [
  { value: "png", label: "PNG" },
  { value: "jpg", label: "JPEG for texting" },
] as const;

interface Props {
  mockup: Mockup;
  angle: Angle;
  visible: boolean;
  onClose(this: void): void;
}

export function ExportSheet({ mockup, angle, visible, onClose }: Props): ReactNode {
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]["value"]>("view");
  const [background, setBackground] = useState<Background>("studio");
  const [chosenFormat, setFormat] = useState<ImageFormat>("png");
  const task = useTask();
  const format = background === "transparent" ? "png" : chosenFormat;

  async function send(): Promise<void> {
    const options = { sizePx: FULL_DETAIL.sizePx, background, format };
    const draw = {
      view: () => mockupPicture(mockup, angle, options),
      "all-angles": () => allAnglesPicture(mockup, options),
      patch: () => patchPicture(mockup.patch, { ...options, scale: madePatches(mockup)[0]?.placement.scale }),
    }[subject];
    const name = fileName([mockup.title || hatLabel(mockup), subject === "view" ? angle : subject], format);
    await share.file({ name, bytes: await draw(), mimeType: IMAGE_TYPES[format] });
  }

  return (
    <Sheet visible={visible} title="Export" onClose={onClose}>
      <Segmented label="Picture" options={SUBJECTS} value={subject} onChange={setSubject} />
      <Segmented label="Background" options={BACKGROUNDS} value={background} onChange={setBackground} />
      {background !== "transparent" && (
        <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      )}
      <Button
        kind="primary"
        icon={Share}
        label={`${share.verb} picture`}
        busy={task.busy}
        onPress={() => task.run(send)}
        testID="export-share"
      />
      <Suspense>
        <ProductionFiles mockup={mockup} />
      </Suspense>
    </Sheet>
  );
}
