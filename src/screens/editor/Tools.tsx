import { dequal } from "dequal";
import {
  type ComponentRef,
  createContext,
  memo,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { COLUMN_WIDTH, space, TOUCH_TARGET } from "@/ui/tokens";

import { usePanelRoom } from "./panelRoom";

export const TOOL_TABS_HEIGHT = TOUCH_TARGET + 1;
/** Above and below a tool's controls. */
export const TOOL_PADDING = 10;

export interface Tool {
  name: string;
  controls: ReactNode;
}

const ScrollTo = createContext<(y: number) => void>(() => {});

/** Scrolls the tool to this far down its controls. Beside the stage, where tools share a column, it does nothing. */
export const useScrollTool = (): ((y: number) => void) => useContext(ScrollTo);

interface TabsProps {
  names: string[];
  current: string;
  onChoose(this: void, name: string): void;
}

const ToolTabs = memo(function ToolTabs({ names, current, onChoose }: TabsProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label="Tools" style={styles.names}>
        {names.map((name) => (
          <Tappable
            key={name}
            role="tab"
            label={name}
            selected={name === current}
            onPress={() => onChoose(name)}
            style={[styles.name, name === current && styles.current]}
            testID={`tool-${name.toLowerCase()}`}
          >
            <Text variant="label" color={name === current ? "text" : "muted"} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}, dequal);

/** A panel's tools: one at a time under the thumb, and all in a column beside a wide stage. */
export function Tools({ tools }: { tools: [Tool, ...Tool[]] }): ReactNode {
  const styles = useStyles();
  const { beside, typing } = usePanelRoom();
  const [chosen, setChosen] = useState(tools[0].name);
  const current = tools.find((tool) => tool.name === chosen) ?? tools[0];
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);

  if (beside) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {tools.map(({ name, controls }) => (
          <View key={name} role="group" aria-label={name} style={styles.section}>
            <Text variant="label" role="heading" aria-level={2} style={layout.inset}>
              {name}
            </Text>
            {controls}
          </View>
        ))}
      </ScrollView>
    );
  }
  return (
    <>
      {!typing && (
        <ToolTabs names={tools.map(({ name }) => name)} current={current.name} onChoose={setChosen} />
      )}
      <ScrollView
        key={current.name}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.controls}
      >
        <ScrollTo value={scrollTo}>{current.controls}</ScrollTo>
      </ScrollView>
    </>
  );
}

/** Controls that keep the panel's side margins, unlike the strips that scroll from edge to edge. */
export function Inset({ row, children }: { row?: boolean; children: ReactNode }): ReactNode {
  return <View style={[layout.inset, row && layout.row]}>{children}</View>;
}

interface StripProps {
  gap?: number;
  /** The side margin, less any that the choices bring themselves. */
  margin?: number;
  /** Wraps on a phone too, for choices that have the panel to themselves. */
  wraps?: boolean;
  /** How far along the chosen one ends. The strip opens with it in view. */
  chosenEnd?: number;
  children: ReactNode;
}

/** Choices that scroll sideways under the thumb, and wrap beside the stage, where a mouse cannot swipe. */
export function Strip({ gap = 0, margin = space.lg, wraps, chosenEnd = 0, children }: StripProps): ReactNode {
  const { beside, width } = usePanelRoom();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [startX] = useState(margin + chosenEnd > width ? chosenEnd - width * 0.6 : 0);
  const spacing = { columnGap: gap, paddingHorizontal: margin };
  if (beside || wraps) return <View style={[layout.wrapped, spacing]}>{children}</View>;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => startX > 0 && scroller.current?.scrollTo({ x: startX, animated: false })}
      style={layout.scroller}
      contentContainerStyle={spacing}
    >
      {children}
    </ScrollView>
  );
}

const layout = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },

  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
  scroller: { flexGrow: 0, flexShrink: 0 },
});

const useStyles = makeStyles((colors) => ({
  section: { paddingVertical: space.lg, gap: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.rule },
  grow: { flexGrow: 1 },
  names: { flexGrow: 1, flexDirection: "row", justifyContent: "center", paddingHorizontal: space.xs },
  name: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 128,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  current: { borderBottomColor: colors.accent },
  controls: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingVertical: TOOL_PADDING,
    gap: space.xs,
  },
}));
