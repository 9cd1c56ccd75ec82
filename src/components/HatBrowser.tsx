import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { COLOR_FAMILIES } from "@/catalog/colorFamilies";
import { allHats, choiceOf, modelLabel } from "@/catalog/hats";
import { type HatFilters, searchHats } from "@/catalog/search";
import type { HatChoice } from "@/model/mockup";
import { Button } from "@/ui/Button";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Menu } from "@/ui/Menu";
import { SearchField } from "@/ui/SearchField";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { HatThumbnail } from "./HatThumbnail";
import { tourTarget } from "./tourTargets";

const CARD_WIDTH = 240;
const FILTERS: Record<keyof HatFilters, { title: string; values: readonly string[] }> = {
  style: { title: "Style", values: [...new Set(allHats().map(({ style }) => style))] },
  brand: { title: "Brand", values: [...new Set(allHats().map(({ brand }) => brand))].sort() },
  color: { title: "Color", values: COLOR_FAMILIES },
};

const capitalized = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** The catalog's search, filters and grid. In a sheet it has two columns and is not part of the tour. */
export function HatBrowser({
  onPick,
  inSheet,
}: {
  onPick(this: void, choice: HatChoice): void;
  inSheet?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<HatFilters>({});
  const [open, setOpen] = useState<keyof HatFilters>();
  const blanks = useMemo(() => searchHats(query, filters), [query, filters]);
  const columns = inSheet ? 2 : Math.max(2, Math.floor(width / CARD_WIDTH));
  const id = inSheet ? "picker" : "hat";
  const clear = (): void => {
    setQuery("");
    setFilters({});
  };

  return (
    <>
      <View collapsable={false} ref={inSheet ? undefined : tourTarget("hat-search")}>
        <SearchField
          label="Search by number, brand or color"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
          testID={`${id}-search`}
        />
        <ChipRow>
          {(["style", "brand", "color"] as const).map((key) => (
            <Chip
              key={key}
              label={capitalized(filters[key] ?? key)}
              selected={filters[key] !== undefined}
              trailingIcon={ChevronDown}
              onPress={() => setOpen(key)}
            />
          ))}
        </ChipRow>
      </View>
      {blanks.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No hats match"
          message="Try fewer words, or put the patch on a photo of your own hat."
        >
          <Button label="Show all hats" onPress={clear} />
        </EmptyState>
      ) : (
        <FlashList
          key={`${columns} ${query} ${JSON.stringify(filters)}`}
          data={blanks}
          numColumns={columns}
          keyExtractor={({ hat }) => hat.id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
          renderItem={({ item, index }) => (
            <Tappable
              label={`${modelLabel(item.hat)}, ${item.colorway.name}`}
              onPress={() => onPick(choiceOf(item))}
              ref={index === 0 && !inSheet ? tourTarget("hat-card") : undefined}
              style={styles.card}
              testID={`${id}-card`}
            >
              <HatThumbnail choice={choiceOf(item)} style={styles.picture} />
              <Text variant="strong" numberOfLines={1}>
                {modelLabel(item.hat)}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {item.colorway.name}
              </Text>
            </Tappable>
          )}
        />
      )}
      {open && (
        <Menu
          visible
          title={FILTERS[open].title}
          onClose={() => setOpen(undefined)}
          items={[undefined, ...FILTERS[open].values].map((value) => ({
            title: capitalized(value ?? "any"),
            onPress: () => setFilters({ ...filters, [open]: value }),
          }))}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  grid: { paddingHorizontal: space.md - 2 },
  card: { padding: 6, paddingBottom: space.md },
  picture: {
    width: "100%",
    aspectRatio: 1,
    marginBottom: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
}));
