import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type Blank, choiceOf, modelLabel } from "@/catalog/hats";
import type { HatChoice } from "@/model/mockup";
import { saveErrorMessage } from "@/store/commit";
import { useSetting } from "@/store/settings";
import { toggleFavoriteHat } from "@/store/usualHats";
import { Tappable, type TappableProps } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toastError } from "@/ui/toast";
import { palettes, radius, space, TOUCH_TARGET } from "@/ui/tokens";

import { HatThumbnail } from "./HatThumbnail";

const GUTTER = 6;

/** Insets a grid of cards like the rest of the screen. */
export const GRID_STYLE = { paddingHorizontal: space.lg - GUTTER };

interface Props extends Pick<TappableProps, "selected" | "ref" | "testID"> {
  blank: Blank;
  onPick(this: void, choice: HatChoice): void;
}

/** A hat's picture above words of the caller's. */
export function HatTile({
  blank,
  onPick,
  children,
  ...tappable
}: Props & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={`${modelLabel(blank.hat)}, ${blank.colorway.name}`}
      onPress={() => onPick(choiceOf(blank))}
      style={styles.tile}
      {...tappable}
    >
      <View style={styles.frame}>
        <HatThumbnail choice={choiceOf(blank)} style={styles.picture} />
        {tappable.selected && <View style={styles.selected} />}
      </View>
      {children}
    </Tappable>
  );
}

export function HatCard(props: Props): ReactNode {
  const styles = useStyles();
  const { hat, colorway } = props.blank;
  const favorite = useSetting("favoriteHatIds").includes(hat.id);
  const { length } = hat.colorways;
  return (
    <View>
      <HatTile {...props}>
        <Text variant="strong" numberOfLines={1}>
          {modelLabel(hat)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {hat.name}
        </Text>
        <View style={styles.colors}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.colorway}>
            {colorway.name}
          </Text>
          {length > 1 && (
            <Text variant="caption" color="muted">
              +{length - 1}
            </Text>
          )}
        </View>
      </HatTile>
      <Tappable
        label={`Favorite ${modelLabel(hat)}`}
        selected={favorite}
        onPress={() => toggleFavoriteHat(hat.id).catch((error) => toastError(saveErrorMessage(error)))}
        style={styles.heart}
        testID="hat-favorite"
      >
        {/* The picture behind it is light in both themes. */}
        <Heart
          size={20}
          color={favorite ? palettes.light.accent : palettes.light.muted}
          fill={favorite ? palettes.light.accent : "none"}
        />
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { padding: GUTTER, paddingBottom: space.md },
  frame: { marginBottom: space.xs, borderRadius: radius.control, overflow: "hidden" },
  picture: { width: "100%", aspectRatio: 1, backgroundColor: colors.stage },
  selected: {
    position: "absolute",
    inset: 0,
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: colors.accent,
  },
  colors: { flexDirection: "row", gap: space.xs },
  colorway: { flexShrink: 1 },
  heart: {
    position: "absolute",
    top: GUTTER,
    right: GUTTER,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
}));
