import { memo, type ReactNode } from "react";

import { withBorder, withFill, withMaterial, withSheet, withStitching } from "@/model/finishes";
import { type Sheet, sheetOf, SHEETS } from "@/model/palettes";
import {
  BORDER_LABELS,
  BORDER_STYLES,
  type BorderStyle,
  type Material,
  MATERIAL_LABELS,
  MATERIALS,
  type PatchDesign,
  STITCH_LABELS,
  STITCH_TYPES,
  type StitchType,
  usesBorderColor,
} from "@/model/patch";
import { closeUpOf, letteredCloseUpOf } from "@/model/swatches";
import { editPatch, reviseMockup } from "@/store/editorSession";

import { editArt, toneOf } from "./artFacts";
import { ColorChoice, SWATCH_ROW_HEIGHT } from "./ColorChoice";
import { groundFor, pictureOf, Tiles } from "./Tiles";
import { Tools } from "./Tools";
import { useSettled } from "./useSettled";

const MATERIAL_PX = 300;
const SHEET_PX = 192;
const CORNER_PX = 300;

/** `finish` is a blank close-up of the patch, which changes only when its finish does. */
type Choosing<Value> = { finish: PatchDesign; value: Value };

const Materials = memo(function Materials({ finish, value }: Choosing<Material>) {
  const tiles = MATERIALS.map((material) => ({
    label: MATERIAL_LABELS[material],
    ...pictureOf(letteredCloseUpOf(withMaterial(finish, material, null)), MATERIAL_PX),
    selected: material === value,
    onPress: () => editArt((to) => withMaterial(to, material, toneOf(to.logo))),
    testID: `material-${material}`,
  }));
  return <Tiles tiles={tiles} leastWidth={100} tallness={0.68} />;
});

const Sheets = memo(function Sheets({ finish, value }: Choosing<Sheet | undefined>) {
  const plain: PatchDesign = { ...finish, material: "leather", borderStyle: "raw", stitchType: "single" };
  const tiles = Object.entries(SHEETS).map(([id, sheet]) => ({
    label: sheet.name,
    ...pictureOf(
      letteredCloseUpOf({
        ...plain,
        fillColor: sheet.hex,
        engraveColor: sheet.engraveColor,
        borderColor: sheet.engraveColor,
        stitchColor: sheet.stitchColor,
      }),
      SHEET_PX,
    ),
    selected: sheet === value,
    onPress: () => editArt((to) => withSheet(to, sheet, toneOf(to.logo))),
    testID: `sheet-${id}`,
  }));
  return <Tiles tiles={tiles} leastWidth={88} tallness={0.68} above={SWATCH_ROW_HEIGHT} />;
});

const Borders = memo(function Borders({ finish, value }: Choosing<BorderStyle>) {
  const tiles = BORDER_STYLES.map((border) => ({
    label: BORDER_LABELS[border],
    ...pictureOf({ ...withBorder(finish, border), stitchType: "none" }, CORNER_PX),
    selected: border === value,
    onPress: () => editPatch((to) => withBorder(to, border)),
    testID: `border-${border}`,
  }));
  return (
    <Tiles
      tiles={tiles}
      leastWidth={64}
      tallness={1}
      above={SWATCH_ROW_HEIGHT}
      corner
      ground={groundFor(finish)}
    />
  );
});

const Stitches = memo(function Stitches({ finish, value }: Choosing<StitchType>) {
  const tiles = STITCH_TYPES.map((stitch) => ({
    label: STITCH_LABELS[stitch],
    ...pictureOf(withStitching(finish, stitch), CORNER_PX),
    selected: stitch === value,
    onPress: () => editPatch((to) => withStitching(to, stitch)),
    testID: `stitch-${stitch}`,
  }));
  return (
    <Tiles
      tiles={tiles}
      leastWidth={64}
      tallness={0.75}
      above={SWATCH_ROW_HEIGHT}
      corner
      ground={groundFor(finish)}
    />
  );
});

function fill(hex: string, run?: string): void {
  const filled = (patch: PatchDesign): PatchDesign => withFill(patch, hex, toneOf(patch.logo));
  if (run) reviseMockup((mockup) => ({ ...mockup, patch: filled(mockup.patch) }), run);
  else editArt(filled);
}

const colorBorder = (borderColor: string, run?: string): void =>
  editPatch((to) => ({ ...to, borderColor }), run);
const colorStitches = (stitchColor: string, run?: string): void =>
  editPatch((to) => ({ ...to, stitchColor }), run);

export function PatchPanel({ patch }: { patch: PatchDesign }): ReactNode {
  const finish = useSettled(closeUpOf(patch));
  const sheet = sheetOf(patch);
  const color = (
    <ColorChoice label="Fill color" value={patch.fillColor} valueName={sheet?.name} onChange={fill}>
      {patch.material === "leather" && <Sheets finish={finish} value={sheet} />}
    </ColorChoice>
  );
  const border = (
    <ColorChoice
      label="Border color"
      value={patch.borderColor}
      unused={
        usesBorderColor(patch) ? undefined : "Merrow and satin borders are sewn in a color of your choice."
      }
      onChange={colorBorder}
    >
      <Borders finish={finish} value={patch.borderStyle} />
    </ColorChoice>
  );
  const stitching = (
    <ColorChoice
      label="Stitch color"
      value={patch.stitchColor}
      unused={patch.stitchType === "none" ? "A row of stitches follows the edge, in any color." : undefined}
      onChange={colorStitches}
    >
      <Stitches finish={finish} value={patch.stitchType} />
    </ColorChoice>
  );
  return (
    <Tools
      tools={[
        { name: "Material", controls: <Materials finish={finish} value={patch.material} /> },
        { name: "Color", controls: color },
        { name: "Border", controls: border },
        { name: "Stitching", controls: stitching },
      ]}
    />
  );
}
