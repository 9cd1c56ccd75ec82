import Cap from "lucide-react-native/icons/cap";
import Hexagon from "lucide-react-native/icons/hexagon";
import Image from "lucide-react-native/icons/image";
import SwatchBook from "lucide-react-native/icons/swatch-book";
import Type from "lucide-react-native/icons/type";
import { memo, type ReactNode, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clamp } from "@/model/clamp";
import { type EditorSession, finishRun, type Panel, setView } from "@/store/editorSession";
import type { Glyph } from "@/ui/Icon";
import { IconTab } from "@/ui/IconTab";
import { makeStyles } from "@/ui/theme";
import { COLUMN_WIDTH } from "@/ui/tokens";
import { useKeyboard } from "@/ui/useKeyboard";

import { HEADER_HEIGHT } from "./EditorHeader";
import { HatPanel } from "./HatPanel";
import { LogoPanel } from "./LogoPanel";
import { PanelRoomContext, usePanelsBeside } from "./panelRoom";
import { PatchPanel } from "./PatchPanel";
import { ShapePanel } from "./ShapePanel";
import { TextPanel } from "./TextPanel";
import { TOOL_TABS_HEIGHT } from "./Tools";

const PANELS: { id: Panel; label: string; icon: Glyph }[] = [
  { id: "hat", label: "Hat", icon: Cap },
  { id: "shape", label: "Shape", icon: Hexagon },
  { id: "patch", label: "Patch", icon: SwatchBook },
  { id: "text", label: "Text", icon: Type },
  { id: "logo", label: "Logo", icon: Image },
];

const DOCK_HEIGHT = { least: 168, most: 328, typing: 124 };
const DOCK_WIDTH = { least: 360, most: 420 };
const TABS_HEIGHT = 56;

function PanelOf({ history, panel, angle, selectedLayerId }: EditorSession): ReactNode {
  const mockup = history.present;
  const { patch } = mockup;
  switch (panel) {
    case "hat":
      return <HatPanel mockup={mockup} angle={angle} />;
    case "shape":
      return <ShapePanel mockup={mockup} />;
    case "patch":
      return <PatchPanel patch={patch} />;
    case "text":
      return <TextPanel patch={patch} text={patch.texts.find((text) => text.id === selectedLayerId)} />;
    case "logo":
      return <LogoPanel patch={patch} />;
  }
}

function show(panel: Panel): void {
  finishRun();
  setView({ panel });
}

const PanelTabs = memo(function PanelTabs({ panel, above }: { panel: Panel; above?: boolean }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Panels" style={[styles.tabs, above ? styles.above : styles.below]}>
      {PANELS.map(({ id, ...tab }) => (
        <IconTab key={id} {...tab} selected={id === panel} onPress={() => show(id)} testID={`panel-${id}`} />
      ))}
    </View>
  );
});

/** The panels and their tabs. Under the stage it keeps one height, so the hat never jumps, and leaves it half the screen. */
export function Dock(session: EditorSession): ReactNode {
  const styles = useStyles();
  const beside = usePanelsBeside();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const typing = useKeyboard().open && !beside;
  const homeBar = typing ? 0 : insets.bottom;
  const half = Math.floor(window.height / 2) - insets.top - HEADER_HEIGHT;
  const resting = clamp(half, DOCK_HEIGHT.least, DOCK_HEIGHT.most + insets.bottom);
  const width = beside
    ? clamp(Math.round(window.width / 3), DOCK_WIDTH.least, DOCK_WIDTH.most)
    : Math.min(COLUMN_WIDTH, window.width - insets.left - insets.right);
  const height = resting - insets.bottom - TABS_HEIGHT - TOOL_TABS_HEIGHT;
  const room = useMemo(() => ({ beside, typing, width, height }), [beside, typing, width, height]);

  const frame = beside ? [styles.beside, { width }] : { height: typing ? DOCK_HEIGHT.typing : resting };
  return (
    <View style={[styles.dock, frame, { paddingBottom: homeBar }]} testID="editor-dock">
      {beside && <PanelTabs panel={session.panel} above />}
      <View style={styles.panel}>
        <PanelRoomContext value={room}>
          <PanelOf {...session} />
        </PanelRoomContext>
      </View>
      {!beside && !typing && <PanelTabs panel={session.panel} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: { backgroundColor: colors.surface },
  beside: { borderLeftWidth: 1, borderLeftColor: colors.rule },
  panel: { flex: 1 },
  tabs: { flexDirection: "row", justifyContent: "center", borderColor: colors.rule },
  above: { borderBottomWidth: 1 },
  below: { borderTopWidth: 1 },
}));
