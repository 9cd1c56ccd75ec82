import { useNavigation } from "@react-navigation/native";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Redo2 from "lucide-react-native/icons/redo-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AngleSwitch } from "@/components/AngleSwitch";
import { PatchChecks } from "@/components/PatchChecks";
import { HatStage } from "@/components/stage/HatStage";
import { withLayerMoved } from "@/model/artEdits";
import { withLeftOff, withPlacement } from "@/model/edits";
import { LOGO_LAYER_ID } from "@/model/patch";
import { overhangs, placementOn } from "@/model/placement";
import { formatSize } from "@/model/units";
import { anglesOf, surfaceOf } from "@/render/surfaces";
import {
  editMockup,
  type EditorSession,
  editPatch,
  redoEdit,
  setView,
  undoEdit,
} from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { SchemeContext, useScheme } from "@/ui/theme";
import { palettes, radius, space } from "@/ui/tokens";

const colors = palettes.light;

function selectLayer(id: string | null): void {
  // A panel's controls always have a layer to work on, so a tap on nothing leaves the selection alone.
  if (id !== null) setView({ selectedLayerId: id, panel: id === LOGO_LAYER_ID ? "logo" : "text" });
}

/** The hat, and the few controls that belong to the picture and not to a panel. */
export function StageArea({ history, angle, panel, selectedLayerId }: EditorSession): ReactNode {
  const mockup = history.present;
  const { patch } = mockup;
  const navigation = useNavigation();
  const units = useSetting("units");
  const scheme = useScheme();
  const [zoom, setZoom] = useState<{ panel: string; onPatch: boolean }>();
  if (zoom && zoom.panel !== panel) setZoom(undefined);
  const surface = surfaceOf(mockup, angle);
  const placement = placementOn(mockup, angle, surface);
  const onPatch = placement !== null && (zoom?.onPatch ?? (panel === "text" || panel === "logo"));
  const angles = anglesOf(mockup);
  const onPhoto = mockup.baseType === "photo";

  return (
    <SchemeContext value="light">
      <View style={styles.stage}>
        <HatStage
          mockup={mockup}
          angle={angle}
          focus={onPatch ? "patch" : "hat"}
          selectedLayerId={selectedLayerId}
          onSelectLayer={selectLayer}
          onPlace={(moved) => editMockup((to) => withPlacement(to, angle, moved))}
          onMoveLayer={(id, move) => editPatch((to) => withLayerMoved(to, id, move))}
          testID="editor-canvas"
        />
        <View style={[styles.lane, styles.top]}>
          <View style={styles.plate}>
            <IconButton
              icon={Undo2}
              label="Undo"
              disabled={history.past.length === 0}
              onPress={undoEdit}
              testID="undo"
            />
            <IconButton
              icon={Redo2}
              label="Redo"
              disabled={history.future.length === 0}
              onPress={redoEdit}
              testID="redo"
            />
            <SchemeContext value={scheme}>
              <PatchChecks mockup={mockup} onFix={(fixed) => editMockup(() => fixed)} />
            </SchemeContext>
          </View>
          <View style={styles.plate}>
            {placement && (
              <>
                <Text variant="caption" figures style={styles.size} testID="live-size">
                  {formatSize(patch.widthIn * placement.scale, patch.heightIn * placement.scale, units)}
                </Text>
                <IconButton
                  icon={onPatch ? ZoomOut : ZoomIn}
                  label={onPatch ? "Show the whole hat" : "Zoom in on the patch"}
                  onPress={() => setZoom({ panel, onPatch: !onPatch })}
                  testID="stage-zoom"
                />
              </>
            )}
            <IconButton
              icon={Maximize2}
              label="Large preview"
              onPress={() => navigation.navigate("Preview", { mockup, angle })}
              testID="preview"
            />
          </View>
        </View>
        <View style={[styles.lane, styles.bottom]}>
          {!placement && (
            <Chip
              label="Left off this view. Put it back"
              onPress={() => editMockup((to) => withLeftOff(to, angle, false))}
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
          {angles.length > 1 && !onPatch && (
            <AngleSwitch
              angles={angles}
              value={angle}
              onChange={(view) => setView({ angle: view })}
              style={styles.plate}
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
  bottom: { bottom: 0, alignItems: "center" },
  // The stage's own tone: unseen beside a hat, and a ground for the controls once the picture is behind them.
  plate: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: `${colors.stage}e0`,
  },
  size: { paddingLeft: space.md },
  warning: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.warningWash,
    pointerEvents: "none",
  },
});
