import type { ReactNode } from "react";

import { withMaterial, withFill, withSheet } from "@/model/finishes";
import { sameColor, SHEETS } from "@/model/palettes";
import {
  BORDER_LABELS,
  BORDER_STYLES,
  MATERIAL_LABELS,
  MATERIALS,
  type PatchDesign,
  STITCH_LABELS,
  STITCH_TYPES,
  usesBorderColor,
} from "@/model/patch";
import { closeUpOf, letteredCloseUpOf } from "@/model/swatches";
import { editPatch } from "@/store/editorSession";

import { editArt, toneOf } from "./artFacts";
import { ColorChoice } from "./ColorChoice";
import { PatchTile, useSettled } from "./Tile";
import { Strip, Tools } from "./Tools";

const EDGE_SWATCH_IN = 0.8;

const set = (change: Partial<PatchDesign>, run?: string): void =>
  editPatch((patch) => ({ ...patch, ...change }), run);

export function PatchPanel({ patch }: { patch: PatchDesign }): ReactNode {
  const shown = useSettled(patch);
  const lettered = letteredCloseUpOf(shown);
  const edge = closeUpOf(shown, EDGE_SWATCH_IN);
  const leather = patch.material === "leather";

  const materials = (
    <Strip>
      {MATERIALS.map((material) => (
        <PatchTile
          key={material}
          label={MATERIAL_LABELS[material]}
          size="large"
          patch={withMaterial(lettered, material, null)}
          selected={material === patch.material}
          onPress={() => editArt((to) => withMaterial(to, material, toneOf(to.logo)))}
          testID={`material-${material}`}
        />
      ))}
    </Strip>
  );

  const sheets = leather && (
    <Strip>
      {Object.entries(SHEETS).map(([id, sheet]) => (
        <PatchTile
          key={id}
          label={sheet.name}
          size="small"
          patch={withSheet(withMaterial(lettered, "leather", null), sheet, null)}
          selected={
            sameColor(sheet.hex, patch.fillColor) && sameColor(sheet.engraveColor, patch.engraveColor)
          }
          onPress={() => editArt((to) => withSheet(to, sheet, toneOf(to.logo)))}
          testID={`sheet-${id}`}
        />
      ))}
    </Strip>
  );

  const borders = (
    <Strip>
      {BORDER_STYLES.map((borderStyle) => (
        <PatchTile
          key={borderStyle}
          label={BORDER_LABELS[borderStyle]}
          size="small"
          patch={{ ...edge, borderStyle, stitchType: "none" }}
          selected={borderStyle === patch.borderStyle}
          onPress={() => set({ borderStyle })}
          testID={`border-${borderStyle}`}
        />
      ))}
    </Strip>
  );

  const stitches = (
    <Strip>
      {STITCH_TYPES.map((stitchType) => (
        <PatchTile
          key={stitchType}
          label={STITCH_LABELS[stitchType]}
          size="small"
          patch={{ ...edge, stitchType }}
          selected={stitchType === patch.stitchType}
          onPress={() => set({ stitchType })}
          testID={`stitch-${stitchType}`}
        />
      ))}
    </Strip>
  );

  const fill = (
    <ColorChoice
      label="Fill color"
      value={patch.fillColor}
      onChange={(hex, run) => editArt((to) => withFill(to, hex, toneOf(to.logo)), { run })}
    >
      {sheets}
    </ColorChoice>
  );
  const border = usesBorderColor(patch) ? (
    <ColorChoice
      label="Border color"
      value={patch.borderColor}
      onChange={(borderColor, run) => set({ borderColor }, run)}
    >
      {borders}
    </ColorChoice>
  ) : (
    borders
  );
  const stitching =
    patch.stitchType === "none" ? (
      stitches
    ) : (
      <ColorChoice
        label="Stitch color"
        value={patch.stitchColor}
        onChange={(stitchColor, run) => set({ stitchColor }, run)}
      >
        {stitches}
      </ColorChoice>
    );

  return (
    <Tools
      tools={[
        { name: "Material", controls: materials },
        { name: "Color", controls: fill },
        { name: "Border", controls: border },
        { name: "Stitching", controls: stitching },
      ]}
    />
  );
}
