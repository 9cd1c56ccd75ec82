import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AngleSwitch } from "@/components/AngleSwitch";
import { PatchChecks } from "@/components/PatchChecks";
import { HatStage } from "@/components/stage/HatStage";
import { withLayerMoved } from "@/model/artEdits";
import { withLeftOff, withPlacement } from "@/model/edits";
import type { Placement } from "@/model/mockup";
import { overhangs, placementOn } from "@/model/placement";
import { anglesOf, surfaceOf } from "@/render/surfaces";
import { editMockup, type EditorSession, editPatch, selectLayer, setView } from "@/store/editorSession";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { createSignal } from "@/ui/signal";
import { Text } from "@/ui/Text";
import { DRAGGABLE, SchemeContext, useScheme } from "@/ui/theme";
import { palettes, radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { LayerSwitch, LiveSize, UndoButtons, ViewButtons } from "./StageControls";

const colors = palettes.light;

/** The hat, and the few controls that belong to the picture and not to a panel. */
export function StageArea({ history, angle, panel, selectedLayerId }: EditorSession): ReactNode {
  const mockup = history.present;
  const { patch } = mockup;
  const scheme = useScheme();
  const [pinch] = useState(() => createSignal<number | null>(null));
  const [zoom, setZoom] = useState<{ panel: string; onPatch: boolean }>();
  if (zoom && zoom.panel !== panel) setZoom(undefined);
  const zoomTo = useCallback((onPatch: boolean) => setZoom({ panel, onPatch }), [panel]);

  const surface = surfaceOf(mockup, angle);
  const placement = placementOn(mockup, angle, surface);
  const onPatch = placement !== null && (zoom?.onPatch ?? (panel === "text" || panel === "logo"));
  const angles = anglesOf(mockup);
  const onPhoto = mockup.baseType === "photo";
  // The whole hat keeps clear of the controls. Anything else passes behind them.
  const plate = (onPatch || onPhoto) && styles.plate;

  function place(moved: Placement): void {
    editMockup((to) => withPlacement(to, angle, moved));
    pinch.set(null);
  }

  return (
    <SchemeContext value="light">
      <View style={[styles.stage, DRAGGABLE]}>
        <HatStage
          mockup={mockup}
          angle={angle}
          focus={onPatch ? "patch" : "hat"}
          selectedLayerId={selectedLayerId}
          onSelectLayer={selectLayer}
          onPinch={pinch.set}
          onPlace={place}
          onMoveLayer={(id, move) => editPatch((to) => withLayerMoved(to, id, move))}
          testID="editor-canvas"
        />
        {placement && (
          <View style={[styles.lane, styles.readout]}>
            <View style={plate}>
              <LiveSize
                widthIn={patch.widthIn}
                heightIn={patch.heightIn}
                scale={placement.scale}
                pinch={pinch}
              />
            </View>
          </View>
        )}
        <View style={[styles.lane, styles.top]}>
          <View style={[styles.row, plate]}>
            <UndoButtons canUndo={history.past.length > 0} canRedo={history.future.length > 0} />
          </View>
          <View style={[styles.row, plate]}>
            <ViewButtons angle={angle} zoomed={placement && onPatch} onZoom={zoomTo} />
          </View>
        </View>
        <View style={[styles.checks, plate]}>
          <SchemeContext value={scheme}>
            <PatchChecks mockup={mockup} onFix={(fixed) => editMockup(() => fixed)} />
          </SchemeContext>
        </View>
        <View style={[styles.lane, styles.bottom]}>
          {!placement && (
            <Chip
              label="Left off this view. Put it back"
              onPress={() => editMockup((to) => withLeftOff(to, angle, false))}
              testID="put-back"
            />
          )}
          {placement && !onPatch && overhangs(patch, placement, surface) && (
            <View role="status" style={styles.warning} testID="overhang-warning">
              <Icon glyph={TriangleAlert} color="warning" size={16} />
              <Text variant="caption" color="warning">
                The patch hangs over the edge of the {onPhoto ? "photo" : "panel"}
              </Text>
            </View>
          )}
          {onPatch && (
            <LayerSwitch patch={patch} selectedId={selectedLayerId} style={[styles.plate, styles.layers]} />
          )}
          {!onPatch && angles.length > 1 && (
            <AngleSwitch
              angles={angles}
              value={angle}
              onChange={(view) => setView({ angle: view })}
              testID="angle"
            />
          )}
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.stage },
  lane: { position: "absolute", left: space.xs, right: space.xs, pointerEvents: "box-none" },
  top: { top: space.xs, flexDirection: "row", justifyContent: "space-between" },
  readout: {
    top: space.xs,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  checks: { position: "absolute", top: 52, left: space.xs },
  bottom: { bottom: 0, alignItems: "center" },
  row: { flexDirection: "row" },
  plate: { borderRadius: radius.control, backgroundColor: `${colors.surface}e6` },
  layers: { marginBottom: space.xs },
  warning: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.warningWash,
    pointerEvents: "none",
  },
});
