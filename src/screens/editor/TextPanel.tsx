import { dequal } from "dequal";
import { memo, type ReactNode } from "react";

import { type ArchWay, MAX_ARCH, withArch } from "@/model/arches";
import { withFittedText, withText, withTextSize } from "@/model/artEdits";
import { MIN_TEXT_IN } from "@/model/artFit";
import { FONTS } from "@/model/fonts";
import { artPalette, type NamedColor, outlineFor } from "@/model/palettes";
import type { PatchDesign, TextLayer } from "@/model/patch";
import { formatLength } from "@/model/units";
import { fontSample } from "@/render/lettering/fontSample";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Segmented } from "@/ui/Segmented";
import { Toggle } from "@/ui/Toggle";

import { editArt, measureText, missingIn } from "./artFacts";
import { ColorChoice } from "./ColorChoice";
import { EditSlider, LayerPose, percentText, withDetent } from "./PoseControls";
import { Tiles } from "./Tiles";
import { Inset, type Tool, Tools } from "./Tools";
import { useSettled } from "./useSettled";
import { Wording } from "./Wording";

const FONT_SAMPLE_PX = 96;
const SAMPLE_LENGTH = 10;
const OUTLINE_WIDTH = 0.07;

const ARCH_WAYS: { value: ArchWay; label: string; testID: string }[] = [
  { value: 1, label: "Top", testID: "arch-top" },
  { value: 0, label: "Straight", testID: "arch-straight" },
  { value: -1, label: "Bottom", testID: "arch-bottom" },
];

// Each tool takes only its own fields of the layer, so a keystroke or a slider's step redraws no other.
type Fields<Name extends keyof TextLayer> = Pick<TextLayer, "id" | Name>;

const refit = (id: string, change: Partial<TextLayer>, run?: string): void =>
  editArt((patch) => withFittedText(patch, id, change, measureText), {
    run,
    fonts: change.font ? [change.font] : [],
  });

/** As much of the line's start as suits a tile, or nothing if it has no letter that the fonts can draw. */
function sampleOf(text: TextLayer): string {
  const words = text.content.split(" ").filter((word) => /[\p{L}\p{N}]/u.test(word));
  const two = words.slice(0, 2).join(" ");
  const content = Array.from(two.length <= SAMPLE_LENGTH ? two : words[0]!)
    .slice(0, SAMPLE_LENGTH)
    .join("");
  return missingIn({ ...text, content }).length === 0 ? content : "";
}

const FontTiles = memo(function FontTiles({ id, font, sample }: Fields<"font"> & { sample: string }) {
  const tiles = FONTS.map((face) => ({
    label: face.name,
    cacheKey: `font|${face.id}|${sample}`,
    draw: () => fontSample(face.id, sample || face.category, FONT_SAMPLE_PX),
    selected: face.id === font,
    onPress: () => refit(id, { font: face.id }),
    testID: `font-${face.id}`,
  }));
  return <Tiles tiles={tiles} leastWidth={100} tallness={0.4} />;
});

function Fonts({ text }: { text: TextLayer }): ReactNode {
  return <FontTiles id={text.id} font={text.font} sample={useSettled(sampleOf(text))} />;
}

const Color = memo(function Color({ id, color, palette }: Fields<"color"> & { palette: NamedColor[] }) {
  return (
    <ColorChoice
      label="Text color"
      value={color}
      palette={palette}
      onChange={(hex, run) => editPatch((to) => withText(to, id, { color: hex }), run)}
    />
  );
}, dequal);

const Size = memo(function Size(props: Fields<"size" | "letterSpacing"> & { fits: boolean; mostIn: number }) {
  const { id, size, letterSpacing, fits, mostIn } = props;
  const units = useSetting("units");
  return (
    <Inset>
      <EditSlider
        label="Size"
        value={size}
        valueText={formatLength(size, units)}
        min={MIN_TEXT_IN}
        max={Math.max(size, mostIn)}
        step={0.01}
        onChange={(next) => editPatch((to) => withTextSize(to, id, next), "size")}
      />
      <EditSlider
        label="Spacing"
        value={Math.round(letterSpacing * 100)}
        valueText={percentText(letterSpacing)}
        min={-20}
        max={100}
        step={1}
        onChange={(percent) => refit(id, { letterSpacing: percent / 100 }, "spacing")}
      />
      <Toggle
        label="Shrink to fit the patch"
        value={fits}
        onChange={(on) => refit(id, { fitSize: on ? size : undefined })}
      />
    </Inset>
  );
});

const Arch = memo(function Arch({ id, arch }: Fields<"arch">) {
  const percent = Math.round((arch / MAX_ARCH) * 100);
  return (
    <>
      <Inset>
        <Segmented<ArchWay>
          label="Arch"
          options={ARCH_WAYS}
          value={arch > 0 ? 1 : arch < 0 ? -1 : 0}
          onChange={(way) => editArt((to) => withArch(to, id, way, measureText))}
        />
      </Inset>
      <Inset>
        <EditSlider
          label="Curve"
          value={percent}
          valueText={`${percent}%`}
          min={-100}
          max={100}
          step={1}
          onChange={(next) => refit(id, { arch: (withDetent(next, percent, 0) / 100) * MAX_ARCH }, "arch")}
        />
      </Inset>
    </>
  );
});

const Outline = memo(function Outline({
  id,
  outline,
  palette,
}: Fields<"outline"> & { palette: NamedColor[] }) {
  function turn(on: boolean): void {
    editArt((to) => {
      const color = outlineFor(to.texts.find((text) => text.id === id)!.color, to.fillColor);
      return withFittedText(to, id, { outline: on ? { color, width: OUTLINE_WIDTH } : null }, measureText);
    });
  }
  return (
    <ColorChoice
      label="Outline color"
      value={outline?.color ?? ""}
      palette={palette}
      unused={outline ? undefined : "A line of a second color around each letter."}
      onChange={(color, run) =>
        outline && editPatch((to) => withText(to, id, { outline: { ...outline, color } }), run)
      }
    >
      <Inset>
        <Toggle label="Outline the letters" value={outline !== null} onChange={turn} testID="text-outline" />
        {outline && (
          <EditSlider
            label="Width"
            value={Math.round(outline.width * 100)}
            valueText={percentText(outline.width)}
            min={2}
            max={25}
            step={1}
            onChange={(percent) => refit(id, { outline: { ...outline, width: percent / 100 } }, "outline")}
          />
        )}
      </Inset>
    </ColorChoice>
  );
}, dequal);

function toolsFor(patch: PatchDesign, text: TextLayer): Tool[] {
  const { id, color, size, letterSpacing, arch, outline, x, y, rotation } = text;
  const palette = artPalette(patch);
  const sizing = { id, size, letterSpacing, fits: text.fitSize !== undefined, mostIn: patch.heightIn * 0.8 };
  const pose = (
    <Inset>
      <LayerPose {...{ id, x, y, rotation }} />
    </Inset>
  );
  return [
    { name: "Font", controls: <Fonts text={text} /> },
    { name: "Color", controls: <Color {...{ id, color, palette }} /> },
    { name: "Size", controls: <Size {...sizing} /> },
    { name: "Arch", controls: <Arch {...{ id, arch }} /> },
    { name: "Outline", controls: <Outline {...{ id, outline, palette }} /> },
    { name: "Position", controls: pose },
  ];
}

export function TextPanel({ patch, text }: { patch: PatchDesign; text: TextLayer | undefined }): ReactNode {
  const wording = { name: "Wording", controls: <Wording patch={patch} text={text} /> };
  return <Tools tools={[wording, ...(text ? toolsFor(patch, text) : [])]} />;
}
