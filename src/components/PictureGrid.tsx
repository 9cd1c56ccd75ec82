import { Children, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/model/clamp";
import { space } from "@/ui/tokens";

const WIDEST_TILE = 300;

/** Tiles of equal width: two across on a phone, and more as there is room. */
export function PictureGrid({ children }: { children: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  const columns = clamp(Math.ceil(width / WIDEST_TILE), 2, Math.max(3, Children.count(children)));
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.tile, { width: `${100 / columns}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.md / 2, rowGap: space.lg },
  tile: { paddingHorizontal: space.md / 2 },
});
