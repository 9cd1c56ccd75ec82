import { type ReactNode, useRef } from "react";
import { View } from "react-native";

import type { DrawImage } from "@/components/drawnImages";
import { DrawnImage } from "@/components/pictures";
import { clamp } from "@/model/clamp";
import { isLighter } from "@/model/palettes";
import type { PatchDesign } from "@/model/patch";
import { patchPicture } from "@/render/pictures";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { palettes, radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { usePanelRoom } from "./panelRoom";
import { Strip, TOOL_PADDING, useScrollTool } from "./Tools";

export interface TilePicture {
  cacheKey: string;
  draw: DrawImage;
}

/** A choice that is shown as well as named. */
export interface Tile extends TilePicture {
  label: string;
  selected: boolean;
  onPress(this: void): void;
  testID: string;
}

interface Props {
  tiles: Tile[];
  /** As many tiles of at least this width go in a row as there is room for. */
  leastWidth: number;
  /** A picture's height over its width, where there is room. */
  tallness: number;
  /** The height of the controls under the tiles, which then keep to one row. */
  above?: number;
  /** Shows the top left of each square picture, larger. */
  corner?: boolean;
  ground?: string;
}

const GAP = space.sm;
const MARGIN = space.lg - GAP / 2;
const MOST_WIDTH = 180;
const CORNER_ZOOM = 1.6;
const TABLET_FROM = 600;
/** A caption and the gap under it. */
const CAPTION_HEIGHT = 24;
/** Of a long list, this much of the next row or tile shows, to say that there is more. */
const PEEK = 0.45;

export const drawPatchTile = (patch: PatchDesign, sizePx: number): Promise<Uint8Array> =>
  patchPicture(patch, { sizePx, background: "transparent", format: "png" });

export const pictureOf = (patch: PatchDesign, sizePx: number): TilePicture => ({
  cacheKey: `tile|${sizePx}|${JSON.stringify(patch)}`,
  draw: () => drawPatchTile(patch, sizePx),
});

/** The stage's tone, or a darker one behind a patch that would be lost on it. */
export const groundFor = ({ fillColor }: PatchDesign): string =>
  isLighter(fillColor, palettes.light.rule) ? palettes.dark.muted : palettes.light.stage;

/** Tiles sized to the room that the panel has: all in view if they can be, and else opened at the chosen one. */
export function Tiles({ tiles, leastWidth, tallness, above, corner, ground }: Props): ReactNode {
  const styles = useStyles();
  const room = usePanelRoom();
  const scrollTo = useScrollTool();
  const opened = useRef(false);

  const least = leastWidth * (room.width >= TABLET_FROM ? 1.5 : 1);
  const most = Math.max(1, Math.floor((room.width - 2 * MARGIN) / (least + GAP)));
  const sideways = above !== undefined && !room.beside && tiles.length > most;
  const rows = sideways ? 1 : Math.ceil(tiles.length / most);
  const columns = sideways ? most + PEEK : Math.ceil(tiles.length / rows);
  const pitch = Math.min(MOST_WIDTH, (room.width - 2 * MARGIN) / columns);

  const spare = room.height - 2 * TOOL_PADDING - (above ?? 0) + space.xs;
  const fitting = room.beside ? Infinity : spare / (rows > 2 ? 2 + PEEK : rows) - CAPTION_HEIGHT;
  const height = Math.floor(clamp(fitting, TOUCH_TARGET, Math.max(TOUCH_TARGET, (pitch - GAP) * tallness)));
  const chosen = tiles.findIndex((tile) => tile.selected);

  function open(): void {
    const y = (Math.floor(chosen / columns) - PEEK) * (height + CAPTION_HEIGHT);
    if (!opened.current && !sideways && chosen >= 2 * columns) scrollTo(y);
    opened.current = true;
  }

  const frame = {
    maxWidth: sideways ? undefined : columns * pitch + 2 * MARGIN,
    marginBottom: clamp(fitting - height, 0, above ? GAP : 0) - 2,
  };
  const cropped = corner && { width: pitch * CORNER_ZOOM, height: pitch * CORNER_ZOOM };
  return (
    <View onLayout={open} style={[styles.tiles, frame]}>
      <Strip margin={MARGIN} wraps={!sideways} chosenEnd={(chosen + 1) * pitch}>
        {tiles.map(({ cacheKey, draw, ...tile }) => (
          <Tappable
            key={tile.testID}
            // A share of the row leaves room for a scroll bar.
            style={[styles.tile, { width: sideways ? pitch : `${99.9 / columns}%` }]}
            {...tile}
          >
            <View style={[styles.well, { height }, ground !== undefined && { backgroundColor: ground }]}>
              <DrawnImage cacheKey={cacheKey} draw={draw} keepLast style={cropped || styles.picture} />
            </View>
            {tile.selected && <View style={[styles.ring, { height: height + 4 }]} />}
            <Text
              variant="caption"
              color={tile.selected ? "accent" : "muted"}
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.caption}
            >
              {tile.label}
            </Text>
          </Tappable>
        ))}
      </Strip>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { width: "100%", alignSelf: "center", marginTop: -2 },
  tile: { paddingHorizontal: GAP / 2, paddingVertical: 2 },
  well: {
    padding: space.xs,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
  ring: {
    position: "absolute",
    top: 0,
    left: GAP / 2 - 2,
    right: GAP / 2 - 2,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.control + 2,
  },
  picture: { flex: 1 },
  caption: { marginTop: 2, marginHorizontal: -GAP / 2, maxWidth: MOST_WIDTH },
}));
