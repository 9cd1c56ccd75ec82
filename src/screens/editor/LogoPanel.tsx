import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Scan from "lucide-react-native/icons/scan";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { DrawnImage } from "@/components/pictures";
import { useLogoImport } from "@/components/useLogoImport";
import {
  MAX_LOGO_SCALE,
  MIN_LOGO_SCALE,
  withLogo,
  withLogoFitted,
  withNewLogo,
  withoutLayer,
} from "@/model/artEdits";
import { inkOf, isLostOn } from "@/model/finishes";
import { artPalette, showsOn } from "@/model/palettes";
import { LOGO_LAYER_ID, LOGO_MODES, type LogoLayer, type PatchDesign } from "@/model/patch";
import { formatLength } from "@/model/units";
import { logoPicture } from "@/render/pictures";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { Toggle } from "@/ui/Toggle";
import { palettes, radius, space } from "@/ui/tokens";

import { editArt, learnTone, measureText, toneOf } from "./artFacts";
import { ColorChoice, SWATCH_ROW_HEIGHT } from "./ColorChoice";
import { EditSlider, LayerPose, percentText } from "./PoseControls";
import { Tiles } from "./Tiles";
import { Inset, type Tool, Tools } from "./Tools";
import { writeDraft } from "./useKeepWork";
import { useSettled } from "./useSettled";

const PREVIEW_PX = 256;
/** Light, dark, and a gray for a logo that has both black and white. */
const GROUNDS = [palettes.light.stage, palettes.dark.sunken, palettes.light.outline];
const MODE_LABELS: Record<LogoLayer["mode"], string> = {
  original: "Keep colors",
  colorize: "Colorize",
  oneColor: "One color",
};

interface Props {
  patch: PatchDesign;
  logo: LogoLayer;
}

const set = (change: Partial<LogoLayer>, run?: string): void =>
  editPatch((patch) => withLogo(patch, change), run);

/** The file as it came, on the first ground that shows all of it. */
function Preview({ logo }: Pick<Props, "logo">): ReactNode {
  const shades = toneOf(logo)?.shades ?? [];
  const ground = GROUNDS.find((color) => shades.every((shade) => showsOn(shade, color))) ?? GROUNDS[0];
  return (
    <View style={[styles.preview, { backgroundColor: ground }]} testID="logo-preview">
      <DrawnImage
        label="Your logo"
        cacheKey={`logo|${logo.fileUri}`}
        draw={() => logoPicture({ ...logo, mode: "original" }, PREVIEW_PX)}
        style={styles.fill}
      />
    </View>
  );
}

function File({ logo }: { logo: LogoLayer | null }): ReactNode {
  const { pick, busy, notice } = useLogoImport((file) => {
    learnTone(file)
      .then((tone) =>
        editArt((patch) =>
          withNewLogo(patch, file, { ...tone, threshold: file.threshold, invert: file.invert }, measureText),
        ),
      )
      .catch(toastError);
  });
  function open(source: "gallery" | "files"): void {
    // Android may end the app while its picker is in front.
    writeDraft();
    pick(source);
  }
  // A browser has one chooser for both.
  const hasGallery = Platform.OS !== "web";
  const verb = logo ? "Replace" : "Choose";
  const kind = logo ? "secondary" : "primary";
  return (
    <>
      {notice && <Inset>{notice}</Inset>}
      <Inset row>
        {logo && <Preview logo={logo} />}
        <View style={styles.buttons}>
          {hasGallery && (
            <Button
              kind={kind}
              icon={Images}
              label={`${verb} from Photos`}
              disabled={busy}
              onPress={() => open("gallery")}
              testID="logo-gallery"
            />
          )}
          <Button
            kind={hasGallery ? "secondary" : kind}
            icon={FolderOpen}
            label={hasGallery ? `${verb} from Files` : `${verb} logo`}
            busy={busy}
            onPress={() => open("files")}
            testID="logo-upload"
          />
          {logo && (
            <Button
              kind={hasGallery ? "plain" : "secondary"}
              icon={Trash}
              label="Remove logo"
              onPress={() => editArt((patch) => withoutLayer(patch, LOGO_LAYER_ID, measureText))}
              testID="logo-remove"
            />
          )}
        </View>
      </Inset>
      {!logo && !notice && (
        <Inset>
          <Text variant="caption" color="muted" style={styles.advice}>
            Use a PNG with a transparent background. If yours has a background, choose it anyway and you can
            remove it.
          </Text>
        </Inset>
      )}
    </>
  );
}

interface ModesProps {
  /** The logo as it was when it last rested, less where it is. */
  look: LogoLayer;
  mode: LogoLayer["mode"];
  ground: string;
}

const Modes = memo(function Modes({ look, mode: chosen, ground }: ModesProps) {
  const tiles = LOGO_MODES.map((mode) => ({
    label: MODE_LABELS[mode],
    cacheKey: `logo|${mode}|${mode === "original" ? look.fileUri : JSON.stringify(look)}`,
    draw: () => logoPicture({ ...look, mode }, PREVIEW_PX),
    selected: mode === chosen,
    onPress: () => editPatch((to) => withLogo(to, { mode, tint: to.logo?.tint ?? inkOf(to) })),
    testID: `logo-mode-${mode}`,
  }));
  return <Tiles tiles={tiles} leastWidth={64} tallness={0.75} above={SWATCH_ROW_HEIGHT} ground={ground} />;
});

function Colors({ patch, logo }: Props): ReactNode {
  const tint = logo.tint ?? inkOf(patch);
  const look = useSettled<LogoLayer>({ ...logo, tint, mode: "original", x: 0, y: 0, scale: 1, rotation: 0 });
  const tone = toneOf(logo);
  const kept =
    tone && isLostOn(tone, patch.fillColor)
      ? "The logo is hard to see on this fill color. Try One color."
      : patch.material === "leather"
        ? "On leather, the logo’s own colors are printed. One color is engraved."
        : "The logo keeps its own colors.";
  return (
    <ColorChoice
      label="Logo color"
      value={tint}
      palette={artPalette(patch)}
      unused={logo.mode === "original" ? kept : undefined}
      onChange={(hex, run) => set({ tint: hex }, run)}
    >
      <Modes look={look} mode={logo.mode} ground={patch.fillColor} />
    </ColorChoice>
  );
}

function Detail({ logo }: Pick<Props, "logo">): ReactNode {
  return (
    <Inset>
      <EditSlider
        label="Threshold"
        value={Math.round(logo.threshold * 100)}
        valueText={percentText(logo.threshold)}
        min={0}
        max={100}
        step={1}
        onChange={(percent) => set({ threshold: percent / 100 }, "threshold")}
      />
      <Toggle label="Invert light and dark" value={logo.invert} onChange={(invert) => set({ invert })} />
      <Text variant="caption" color="muted">
        Parts {logo.invert ? "lighter" : "darker"} than the threshold take the color, and the rest is left
        clear.
      </Text>
    </Inset>
  );
}

const fitButton = (
  <IconButton
    boxed
    icon={Scan}
    label="Fit inside the patch"
    onPress={() => editArt((to) => withLogoFitted(to, measureText))}
    testID="logo-fit"
  />
);

function Position({ patch, logo }: Props): ReactNode {
  const units = useSetting("units");
  return (
    <Inset>
      <EditSlider
        label="Size"
        value={logo.scale}
        valueText={formatLength(logo.scale * patch.widthIn, units)}
        min={MIN_LOGO_SCALE}
        max={MAX_LOGO_SCALE * 0.75}
        step={0.01}
        onChange={(scale) => set({ scale }, "size")}
      />
      <LayerPose id={LOGO_LAYER_ID} x={logo.x} y={logo.y} rotation={logo.rotation}>
        {fitButton}
      </LayerPose>
    </Inset>
  );
}

export function LogoPanel({ patch }: { patch: PatchDesign }): ReactNode {
  const { logo } = patch;
  const more: Tool[] = logo
    ? [
        { name: "Color", controls: <Colors patch={patch} logo={logo} /> },
        ...(logo.mode === "oneColor" ? [{ name: "Detail", controls: <Detail logo={logo} /> }] : []),
        { name: "Position", controls: <Position patch={patch} logo={logo} /> },
      ]
    : [];
  return <Tools tools={[{ name: "File", controls: <File logo={logo} /> }, ...more]} />;
}

const styles = StyleSheet.create({
  preview: { width: 112, height: 96, padding: space.sm, borderRadius: radius.control },
  fill: { flex: 1 },
  buttons: { flex: 1, gap: space.sm },
  advice: { marginTop: space.xs },
});
