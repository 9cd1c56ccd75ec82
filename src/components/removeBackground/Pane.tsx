import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

export interface PaneSize {
  width: number;
  height: number;
}

interface Props {
  title: string;
  /** The picture's width over its height. */
  aspect: number;
  /** This pane's share of the room. */
  weight: number;
  /** Sits at the end of the title's line. */
  corner?: ReactNode;
  children(this: void, size: PaneSize): ReactNode;
}

/** A titled well that gives its picture the largest size that fits. */
export function Pane({ title, aspect, weight, corner, children }: Props): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState<PaneSize>();
  const width = room && Math.max(1, Math.min(room.width, room.height * aspect));
  return (
    <View style={[styles.pane, { flex: weight }]}>
      <View style={styles.well} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          {width !== undefined && children({ width, height: width / aspect })}
        </View>
      </View>
      <Text variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: {
    paddingTop: space.xxl,
    paddingBottom: space.lg,
    paddingHorizontal: space.xl,
    backgroundColor: colors.sunken,
  },
  well: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  title: { position: "absolute", top: space.sm, left: space.lg },
  corner: { position: "absolute", top: 0, right: space.xs },
}));
