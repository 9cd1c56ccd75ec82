import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hatLabel } from "@/catalog/hats";
import { AngleSwitch } from "@/components/AngleSwitch";
import { ExportSheet } from "@/components/ExportSheet";
import type { ScreenProps } from "@/components/routes";
import { MATERIAL_LABELS } from "@/model/patch";
import { placementOn } from "@/model/placement";
import { formatSize } from "@/model/units";
import { anglesOf, surfaceOf } from "@/render/surfaces";
import { useSetting } from "@/store/settings";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { DRAGGABLE, SchemeContext } from "@/ui/theme";
import { palettes, radius, space } from "@/ui/tokens";

import { type PreviewControls, PreviewStage } from "./PreviewStage";

const ZOOM_STEP = 2;

export default function PreviewScreen({ navigation, route }: ScreenProps<"Preview">): ReactNode {
  const { mockup } = route.params;
  const { patch } = mockup;
  const units = useSetting("units");
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const focused = useIsFocused();
  const stage = useRef<PreviewControls>(null);
  const [angle, setAngle] = useState(route.params.angle);
  const [zoomed, setZoomed] = useState(false);
  const [chrome, setChrome] = useState(true);
  const [exporting, setExporting] = useState(false);

  const toggleChrome = useCallback(() => setChrome((shown) => !shown), []);
  const turn = useCallback(
    (step: number) => {
      const round = anglesOf(mockup);
      setAngle((now) => round[(round.indexOf(now) + step + round.length) % round.length]!);
    },
    [mockup],
  );

  const angles = anglesOf(mockup);
  const placement = placementOn(mockup, angle, surfaceOf(mockup, angle));
  const facts = placement
    ? `${MATERIAL_LABELS[patch.material]} patch, ${formatSize(patch.widthIn * placement.scale, patch.heightIn * placement.scale, units)}`
    : "No patch on this view";
  const clear = { top: insets.top, bottom: insets.bottom, left: insets.left, right: insets.right };

  return (
    <View style={[styles.screen, DRAGGABLE]}>
      {focused && <StatusBar style="dark" hidden={!chrome} animated />}
      <SchemeContext value="light">
        <PreviewStage
          ref={stage}
          mockup={mockup}
          angle={angle}
          zoomed={zoomed}
          onZoom={setZoomed}
          onSwipe={angles.length > 1 ? turn : null}
          onTap={toggleChrome}
        />
        <View style={[styles.chrome, clear]}>
          <View style={styles.lane}>
            {chrome && (
              <IconButton
                icon={X}
                label="Close the preview"
                onPress={() => navigation.goBack()}
                style={styles.plate}
                testID="preview-close"
              />
            )}
            <View style={styles.gap} />
            <View style={[styles.buttons, styles.plate, !chrome && styles.faint]}>
              {chrome && (
                <>
                  <IconButton
                    icon={ZoomOut}
                    label="Zoom out"
                    disabled={!zoomed}
                    onPress={() => stage.current?.zoomBy(1 / ZOOM_STEP)}
                    testID="preview-zoom-out"
                  />
                  <IconButton
                    icon={ZoomIn}
                    label="Zoom in"
                    onPress={() => stage.current?.zoomBy(ZOOM_STEP)}
                    testID="preview-zoom-in"
                  />
                  <IconButton
                    icon={Share}
                    label="Export"
                    onPress={() => setExporting(true)}
                    testID="preview-export"
                  />
                </>
              )}
              <IconButton
                icon={chrome ? EyeOff : Eye}
                label={chrome ? "Hide controls" : "Show controls"}
                onPress={toggleChrome}
                testID="preview-chrome"
              />
            </View>
          </View>
          {chrome && (
            <View style={[styles.plate, styles.foot, window.width > window.height && styles.aside]}>
              <View style={styles.words}>
                <Text variant="strong" role="heading" numberOfLines={2} centered>
                  {mockup.photoFit ? mockup.title || "Hat photo" : hatLabel(mockup)}
                </Text>
                <Text variant="caption" color="muted" centered>
                  {facts}
                </Text>
              </View>
              {angles.length > 1 && (
                <AngleSwitch angles={angles} value={angle} onChange={setAngle} testID="preview-angle" />
              )}
            </View>
          )}
        </View>
      </SchemeContext>
      <ExportSheet mockup={mockup} angle={angle} visible={exporting} onClose={() => setExporting(false)} />
    </View>
  );
}

const { stage } = palettes.light;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage },
  chrome: {
    position: "absolute",
    padding: space.sm,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  lane: { flexDirection: "row", pointerEvents: "box-none" },
  gap: { flex: 1, pointerEvents: "none" },
  buttons: { flexDirection: "row" },
  // The stage's own tone: unseen beside a hat, and a ground for the controls once the picture is behind them.
  plate: { borderRadius: radius.control, backgroundColor: `${stage}eb` },
  faint: { opacity: 0.35 },
  foot: { alignSelf: "center", alignItems: "center", maxWidth: "100%" },
  // On a wide screen the hat takes all of the height.
  aside: { alignSelf: "flex-start" },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
