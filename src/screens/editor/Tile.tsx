import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import type { DrawImage } from "@/components/drawnImages";
import { DrawnImage } from "@/components/pictures";
import type { PatchDesign } from "@/model/patch";
import { patchPicture } from "@/render/pictures";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

const PICTURES = {
  small: { width: 80, height: 64 },
  medium: { width: 110, height: 92 },
  large: { width: 110, height: 110 },
  word: { width: 110, height: 44 },
};
const PATCH_PICTURE_PX = 256;
const SETTLE_MS = 500;

interface Props {
  label: string;
  size: keyof typeof PICTURES;
  selected?: boolean;
  onPress(this: void): void;
  testID: string;
}

/** A choice that is shown as well as named. */
export function Tile({
  label,
  size,
  cacheKey,
  draw,
  ...press
}: Props & { cacheKey: string; draw: DrawImage }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={label} style={{ width: PICTURES[size].width }} {...press}>
      <View style={[styles.well, { height: PICTURES[size].height }, press.selected && styles.selected]}>
        <DrawnImage cacheKey={cacheKey} draw={draw} keepLast style={styles.picture} />
      </View>
      <Text variant="caption" color={press.selected ? "accent" : "muted"} centered numberOfLines={2}>
        {label}
      </Text>
    </Tappable>
  );
}

export const drawPatchTile = (patch: PatchDesign): Promise<Uint8Array> =>
  patchPicture(patch, { sizePx: PATCH_PICTURE_PX, background: "transparent", format: "png" });

export function PatchTile({ patch, ...tile }: Props & { patch: PatchDesign }): ReactNode {
  return <Tile cacheKey={`tile|${JSON.stringify(patch)}`} draw={() => drawPatchTile(patch)} {...tile} />;
}

/** Follows a value once it has stopped changing, so that tiles are not redrawn during a drag or typing. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

const useStyles = makeStyles((colors) => ({
  well: {
    marginBottom: space.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
  selected: { borderColor: colors.accent },
  picture: { flex: 1 },
}));
