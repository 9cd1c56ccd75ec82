import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles, useIsWide } from "@/ui/theme";
import { space, TOUCH_TARGET } from "@/ui/tokens";

export interface Tool {
  name: string;
  controls: ReactNode;
}

/** A panel's tools: one at a time under the thumb, and all in a column beside a wide stage. */
export function Tools({ tools }: { tools: [Tool, ...Tool[]] }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const [chosen, setChosen] = useState(tools[0].name);
  const current = tools.find((tool) => tool.name === chosen) ?? tools[0];

  if (wide) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {tools.map(({ name, controls }) => (
          <View key={name} style={styles.section}>
            <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.names}
        >
          {tools.map(({ name }) => (
            <Tappable
              key={name}
              label={name}
              selected={name === current.name}
              onPress={() => setChosen(name)}
              style={[styles.name, name === current.name && styles.current]}
              testID={`tool-${name.toLowerCase()}`}
            >
              <Text variant="label" color={name === current.name ? "text" : "muted"}>
                {name}
              </Text>
            </Tappable>
          ))}
        </ScrollView>
      )}
      <ScrollView
        key={current.name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.controls}
      >
        {current.controls}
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
  /** Wraps on a phone too, for choices that have the panel to themselves. */
  wraps?: boolean;
  children: ReactNode;
}

/** Choices that scroll sideways under the thumb, and wrap in a wide window, where a mouse cannot swipe. */
export function Strip({ gap = space.sm, wraps, children }: StripProps): ReactNode {
  if (useIsWide() || wraps) return <View style={[layout.inset, layout.wrapped, { gap }]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={layout.scroller}
      contentContainerStyle={[layout.inset, { gap }]}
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
  heading: { paddingHorizontal: space.lg },
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.rule },
  names: { paddingHorizontal: space.sm },
  name: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    marginRight: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  current: { borderBottomColor: colors.accent },
  controls: { paddingVertical: space.md, gap: space.sm },
}));
