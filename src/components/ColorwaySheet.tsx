import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { type CatalogHat, modelLabel } from "@/catalog/hats";
import { searchColorways } from "@/catalog/search";
import { type MaybeHat, sameHat } from "@/model/lineup";
import type { HatChoice } from "@/model/mockup";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { List } from "@/ui/List";
import { SearchField } from "@/ui/SearchField";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useIsWide } from "@/ui/theme";
import { space } from "@/ui/tokens";

import { GRID_STYLE, HatTile } from "./HatCard";

interface Props {
  hat: CatalogHat;
  chosen: readonly MaybeHat[];
  footer?: ReactNode;
  onPick(this: void, choice: HatChoice): void;
  onClose(this: void): void;
}

/** All of one model's colorways, by name. */
export function ColorwaySheet({ hat, chosen, footer, onPick, onClose }: Props): ReactNode {
  const [query, setQuery] = useState("");
  const columns = useIsWide() ? 4 : 3;
  const colorways = searchColorways(hat, query);
  return (
    <Sheet visible title={modelLabel(hat)} layout="fill" footer={footer} onClose={onClose}>
      <SearchField
        label="Search colorways"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
        testID="colorway-search"
      />
      {colorways.length === 0 ? (
        <EmptyState icon={SearchX} title="No colorways match">
          <Button label="Show all colorways" onPress={() => setQuery("")} />
        </EmptyState>
      ) : (
        <List
          key={`${columns} ${query}`}
          data={colorways}
          extraData={chosen}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={GRID_STYLE}
          renderItem={({ item }) => (
            <HatTile
              blank={{ hat, colorway: item }}
              selected={chosen.some((other) => sameHat(other, { hatModelId: hat.id, colorwayId: item.id }))}
              onPick={onPick}
              testID="colorway-card"
            >
              <Text variant="caption" numberOfLines={2}>
                {item.name.replaceAll("/", " / ")}
              </Text>
            </HatTile>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
