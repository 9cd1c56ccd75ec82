import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { findColorway } from "@/catalog/hats";
import type { HatChoice } from "@/model/mockup";
import { useSetting } from "@/store/settings";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

import { GRID_STYLE, HatTile } from "./HatCard";

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

/** The shelf above the whole catalog, once a hat has been used. */
export function RecentHats({ onPick }: { onPick(this: void, choice: HatChoice): void }): ReactNode {
  const blanks = useSetting("recentHats").flatMap((choice) => findColorway(choice) ?? []);
  if (blanks.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <Heading>Recent</Heading>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GRID_STYLE}
      >
        {blanks.map((blank) => (
          <View key={blank.hat.id} style={styles.tile}>
            <HatTile blank={blank} onPick={onPick} testID="hat-recent">
              <Text variant="caption" numberOfLines={1}>
                {blank.hat.model}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {blank.hat.brand}
              </Text>
            </HatTile>
          </View>
        ))}
      </ScrollView>
      <Heading>All hats</Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -GRID_STYLE.paddingHorizontal },
  heading: { paddingHorizontal: space.lg, paddingTop: space.xs },
  tile: { width: 104 },
});
