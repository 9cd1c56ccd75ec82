import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";

import { findColorway } from "@/catalog/hats";
import type { HatChoice } from "@/model/mockup";
import { Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { ColorwaySheet } from "./ColorwaySheet";
import { HatThumbnail } from "./HatThumbnail";

const TILE = 80;
const PITCH = TILE + space.xs;
/** More than this are a chore to swipe through, so they get a sheet with a search as well. */
const FEW = 8;

interface Props {
  value: HatChoice;
  onChange(this: void, choice: HatChoice): void;
}

/** The chosen model's colorways in a row, opened at the chosen one. */
export function ColorwayStrip({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [listing, setListing] = useState(false);
  const blank = findColorway(value);
  if (!blank) return null;
  const { colorways } = blank.hat;
  const many = colorways.length > FEW;
  const pickFromSheet = (choice: HatChoice): void => {
    setListing(false);
    onChange(choice);
  };
  return (
    <View style={styles.strip}>
      {many && (
        <Tappable
          label={`All ${colorways.length} colorways`}
          onPress={() => setListing(true)}
          style={styles.all}
          testID="colorway-all"
        >
          <Icon glyph={LayoutGrid} />
          <Text variant="caption">All {colorways.length}</Text>
        </Tappable>
      )}
      {listing && (
        <ColorwaySheet
          hat={blank.hat}
          chosen={[value]}
          onPick={pickFromSheet}
          onClose={() => setListing(false)}
        />
      )}
      <FlatList
        key={`${blank.hat.id} ${listing}`}
        horizontal
        data={colorways}
        extraData={value.colorwayId}
        getItemLayout={(_, index) => ({ index, length: PITCH, offset: index * PITCH })}
        initialScrollIndex={many ? Math.max(0, colorways.indexOf(blank.colorway) - 1) : 0}
        initialNumToRender={FEW}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => {
          const choice = { hatModelId: blank.hat.id, colorwayId: item.id };
          const selected = item === blank.colorway;
          return (
            <Tappable
              label={item.name}
              selected={selected}
              onPress={() => onChange(choice)}
              style={[styles.tile, selected && styles.selected]}
              testID="colorway-tile"
            >
              <HatThumbnail choice={choice} style={styles.picture} />
            </Tappable>
          );
        }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { height: TILE, flexDirection: "row", gap: space.xs, paddingLeft: space.lg },
  all: {
    minWidth: 64,
    marginVertical: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
  tile: { marginRight: space.xs, borderWidth: 2, borderColor: "transparent", borderRadius: radius.control },
  selected: { borderColor: colors.accent },
  picture: { width: TILE - 4, height: TILE - 4, backgroundColor: colors.stage },
}));
