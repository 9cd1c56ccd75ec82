import Heart from "lucide-react-native/icons/heart";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { type Blank } from "@/catalog/hats";
import { type HatFilters, prepareSearch, searchHats } from "@/catalog/search";
import type { HatChoice } from "@/model/mockup";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { List, type ListRef } from "@/ui/List";
import { SearchField } from "@/ui/SearchField";
import { space } from "@/ui/tokens";

import { GRID_STYLE, HatCard } from "./HatCard";
import { HatFilterChips } from "./HatFilterChips";
import { RecentHats } from "./RecentHats";
import { tourTarget } from "./tourTargets";

const CARD_WIDTH = 220;
const MAX_QUERY_LENGTH = 80;

interface Props {
  onPick(this: void, choice: HatChoice): void;
  /** Given in a sheet, where the grid has two columns, marks this hat and is not part of the tour. */
  chosen?: Blank;
}

/** The catalog's search, filters and grid. */
export function HatBrowser({ onPick, chosen }: Props): ReactNode {
  const inSheet = chosen !== undefined;
  const { width } = useWindowDimensions();
  const columns = inSheet ? 2 : Math.max(2, Math.floor(width / CARD_WIDTH));
  const id = inSheet ? "picker" : "hat";

  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<HatFilters>({});
  const [favoritesOnly, setFavoritesOnly] = useState(false);
  const favorites = useSetting("favoriteHatIds");
  const found = useMemo(() => searchHats(query, filters), [query, filters]);
  const blanks = favoritesOnly ? found.filter(({ hat }) => favorites.includes(hat.id)) : found;
  const narrowed = query.trim() !== "" || favoritesOnly || Object.values(filters).some(Boolean);

  const list = useRef<ListRef<Blank>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [found, favoritesOnly]);

  const showAll = (): void => {
    setQuery("");
    setFilters({});
    setFavoritesOnly(false);
  };
  const nothing =
    favoritesOnly && favorites.length === 0
      ? { icon: Heart, title: "No favorites yet", message: "Tap the heart on each hat that you stock." }
      : {
          icon: SearchX,
          title: "No hats match",
          message: "Try fewer words, or put the patch on a photo of your own hat.",
        };

  return (
    <>
      <View collapsable={false} ref={inSheet ? undefined : tourTarget("hat-search")}>
        <SearchField
          label="Search by number, brand or color"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onFocus={prepareSearch}
          onChangeText={setQuery}
          containerStyle={styles.search}
          testID={`${id}-search`}
        />
        <ChipRow>
          <HatFilterChips query={query} filters={filters} onChange={setFilters} />
          <Chip
            label="Favorites"
            selected={favoritesOnly}
            onPress={() => setFavoritesOnly(!favoritesOnly)}
            testID="filter-favorites"
          />
        </ChipRow>
      </View>
      {blanks.length === 0 ? (
        <EmptyState {...nothing}>
          <Button label="Show all hats" onPress={showAll} />
        </EmptyState>
      ) : (
        <List
          ref={list}
          key={columns}
          data={blanks}
          extraData={chosen?.colorway}
          numColumns={columns}
          keyExtractor={({ hat }) => hat.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={GRID_STYLE}
          ListHeaderComponent={narrowed ? null : <RecentHats onPick={onPick} />}
          renderItem={({ item, index }) => (
            <HatCard
              blank={item.hat === chosen?.hat && !narrowed ? chosen : item}
              selected={inSheet ? item.hat === chosen.hat : undefined}
              onPick={onPick}
              ref={index === 0 && !inSheet ? tourTarget("hat-card") : undefined}
              testID={`${id}-card`}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
