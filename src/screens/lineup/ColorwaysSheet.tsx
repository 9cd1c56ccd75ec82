import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { type CatalogColorway, type CatalogHat, choiceOf, modelLabel } from "@/catalog/hats";
import { searchColorways } from "@/catalog/search";
import { HatThumbnail } from "@/components/HatThumbnail";
import {
  furtherHats,
  isInLineup,
  isLineupFull,
  sameHat,
  withLineupHat,
  withoutLineupHat,
} from "@/model/lineup";
import { MAX_LINEUP, type Mockup } from "@/model/mockup";
import { hatsText } from "@/model/order";
import { editMockup } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { SearchField } from "@/ui/SearchField";
import { Sheet } from "@/ui/Sheet";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toast, toastError } from "@/ui/toast";
import { radius, space } from "@/ui/tokens";

const FOUR_ACROSS_FROM = 560;

interface Props {
  mockup: Mockup;
  hat: CatalogHat;
  onClose(this: void): void;
}

/** Every colorway of one model. Each tap changes the lineup at once. */
export function ColorwaysSheet({ mockup, hat, onClose }: Props): ReactNode {
  const styles = useStyles();
  const columns = useWindowDimensions().width < FOUR_ACROSS_FROM ? 3 : 4;
  const [query, setQuery] = useState("");
  const found = searchColorways(hat, query);

  function toggle(colorway: CatalogColorway): void {
    const choice = choiceOf({ hat, colorway });
    if (sameHat(choice, mockup)) toast("This is the main hat, so it stays");
    else if (isInLineup(mockup, choice)) editMockup((current) => withoutLineupHat(current, choice));
    else if (isLineupFull(mockup)) toastError(`A lineup holds at most ${MAX_LINEUP + 1} hats.`);
    else editMockup((current) => withLineupHat(current, choice));
  }

  return (
    <Sheet
      visible
      title={modelLabel(hat)}
      layout="fill"
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={`Done, ${hatsText(furtherHats(mockup).length + 1)}`}
          onPress={onClose}
          testID="colorways-done"
        />
      }
    >
      <SearchField
        label="Search colorways"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
        testID="colorways-search"
      />
      {found.length === 0 ? (
        <EmptyState icon={SearchX} title="No colorways match">
          <Button label="Show all colorways" onPress={() => setQuery("")} />
        </EmptyState>
      ) : (
        <List
          key={`${columns} ${query}`}
          data={found}
          extraData={mockup}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
          renderItem={({ item: colorway }) => {
            const choice = choiceOf({ hat, colorway });
            const selected = isInLineup(mockup, choice);
            return (
              <Tappable
                label={colorway.name}
                selected={selected}
                onPress={() => toggle(colorway)}
                style={styles.tile}
                testID="colorway-choice"
              >
                <View style={[styles.stage, selected && styles.selected]}>
                  <HatThumbnail choice={choice} style={styles.picture} />
                  {selected && (
                    <View style={styles.tick}>
                      <Icon glyph={Check} color="onAccent" size={16} />
                    </View>
                  )}
                </View>
                <Text variant="caption" color={selected ? "accent" : "text"} numberOfLines={2}>
                  {colorway.name.replaceAll("/", "/\u200b")}
                </Text>
              </Tappable>
            );
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grid: { paddingHorizontal: space.md },
  tile: { padding: space.xs, paddingBottom: space.sm, gap: 2 },
  stage: {
    aspectRatio: 1,
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.stage,
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
  selected: { borderColor: colors.accent },
  picture: { flex: 1 },
  tick: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: 3,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
