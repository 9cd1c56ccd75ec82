import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useId, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { hatLabel } from "@/catalog/hats";
import { fileName } from "@/model/fileName";
import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";
import { placementOn } from "@/model/placement";
import { IMAGE_TYPES, type ImageFormat } from "@/platform/encode.types";
import { share } from "@/platform/share";
import {
  allAnglesPicture,
  type Background,
  BACKGROUNDS,
  mockupPicture,
  patchPicture,
  type PictureOptions,
} from "@/render/pictures";
import { FULL_DETAIL } from "@/render/scene/loadScene";
import { anglesOf, surfaceOf } from "@/render/surfaces";
import { Button } from "@/ui/Button";
import { Segmented } from "@/ui/Segmented";
import { Sheet } from "@/ui/Sheet";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { HelpButton } from "./HelpButton";
import { DrawnImage } from "./pictures";
import { ProductionFiles } from "./ProductionFiles";

const SUBJECTS = [
  { value: "view", label: "This view", testID: "export-view" },
  { value: "all-angles", label: "All angles", testID: "export-all-angles" },
  { value: "patch", label: "Patch alone", testID: "export-patch" },
] as const;
type Subject = (typeof SUBJECTS)[number]["value"];

const GROUNDS = [
  { value: "studio", label: "Studio" },
  { value: "white", label: "White" },
  { value: "transparent", label: "Transparent" },
] as const;
const FORMATS = [
  { value: "png", label: "PNG" },
  { value: "jpg", label: "JPEG for texting" },
] as const;

const GLANCE_PX = 400;
/** Of the window's height, which leaves the button in view on a small phone. */
const GLANCE_SHARE = 0.2;

interface Props {
  mockup: Mockup;
  angle: Angle;
  visible: boolean;
  onClose(this: void): void;
}

function pictureOf(
  mockup: Mockup,
  angle: Angle,
  subject: Subject,
  options: PictureOptions,
): Promise<Uint8Array> {
  if (subject === "view") return mockupPicture(mockup, angle, options);
  if (subject === "all-angles") return allAnglesPicture(mockup, options);
  const scale = placementOn(mockup, angle, surfaceOf(mockup, angle))?.scale;
  return patchPicture(mockup.patch, { ...options, scale });
}

function Picture({ mockup, angle }: Pick<Props, "mockup" | "angle">): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * GLANCE_SHARE;
  const opening = useId();
  const [subject, setSubject] = useState<Subject>("view");
  const [chosenGround, setGround] = useState<Background>("studio");
  const [chosenFormat, setFormat] = useState<ImageFormat>("png");
  const task = useTask();
  const subjects = SUBJECTS.filter(({ value }) => value !== "all-angles" || anglesOf(mockup).length > 1);
  // A photo brings its own background.
  const hasGround = subject === "patch" || mockup.baseType === "catalog";
  const background = hasGround ? chosenGround : "studio";
  const format = background === "transparent" ? "png" : chosenFormat;

  async function send(): Promise<void> {
    const bytes = await pictureOf(mockup, angle, subject, { sizePx: FULL_DETAIL.sizePx, background, format });
    const name = fileName([mockup.title || hatLabel(mockup), subject === "view" ? angle : subject], format);
    await share.file({ name, bytes, mimeType: IMAGE_TYPES[format] });
  }

  const clear = background === "transparent";
  return (
    <View style={styles.choices}>
      <View
        style={[
          styles.glance,
          { height },
          clear ? styles.clear : { backgroundColor: BACKGROUNDS[background] },
        ]}
      >
        <DrawnImage
          cacheKey={`export ${opening} ${subject} ${background}`}
          draw={() =>
            pictureOf(mockup, angle, subject, { sizePx: GLANCE_PX, background, format: "png", hurried: true })
          }
          label="The picture to export"
          style={styles.fill}
          testID="export-glance"
        />
      </View>
      <Segmented label="Picture" options={subjects} value={subject} onChange={setSubject} />
      {hasGround && (
        <Segmented label="Background" options={GROUNDS} value={background} onChange={setGround} />
      )}
      {!clear && <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />}
      <Button
        kind="primary"
        icon={share.verb === "Share" ? Share : Download}
        label={`${share.verb} picture`}
        busy={task.busy}
        onPress={() => task.run(send)}
        testID="export-share"
      />
    </View>
  );
}

export function ExportSheet({ mockup, angle, visible, onClose }: Props): ReactNode {
  return (
    <Sheet visible={visible} title="Export" actions={<HelpButton article="showing" />} onClose={onClose}>
      <Picture mockup={mockup} angle={angle} />
      <ProductionFiles mockup={mockup} />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  choices: { gap: space.sm },
  glance: { padding: space.xs, borderRadius: radius.control, borderWidth: 1, borderColor: colors.rule },
  clear: { borderStyle: "dashed", borderColor: colors.outline },
  fill: { flex: 1 },
}));
