import type { ReactNode } from "react";
import { FlatList } from "react-native";

import { findHat } from "@/catalog/hats";
import type { HatChoice } from "@/model/mockup";
import { Tappable } from "@/ui/Tappable";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { HatThumbnail } from "./HatThumbnail";

export function ColorwayStrip({
  value,
  onChange,
}: {
  value: HatChoice;
  onChange(this: void, choice: HatChoice): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={findHat(value.hatModelId)?.colorways}
      extraData={value.colorwayId}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      renderItem={({ item }) => {
        const choice = { ...value, colorwayId: item.id };
        const selected = item.id === value.colorwayId;
        return (
          <Tappable
            label={item.name}
            selected={selected}
            onPress={() => onChange(choice)}
            style={[styles.tile, selected && styles.selected]}
          >
            <HatThumbnail choice={choice} style={styles.picture} />
          </Tappable>
        );
      }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, alignItems: "flex-start" },
  tile: { borderWidth: 2, borderColor: "transparent", borderRadius: radius.control },
  selected: { borderColor: colors.accent },
  picture: { width: 76, height: 76, backgroundColor: colors.stage },
}));
