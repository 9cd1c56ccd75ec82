import { FlashList } from "@shopify/flash-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { hatLabel } from "@/catalog/hats";
import { calendarDate, formatDay } from "@/model/calendarDate";
import { moneyFormat } from "@/platform/locale";
import type { RowOf } from "@/store/tables";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Progress } from "@/ui/Progress";
import { SearchField } from "@/ui/SearchField";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { StoredImage } from "./pictures";

export interface Entry {
  id: string;
  title: string;
  detail: string;
  thumbnailUri: string | null;
  updatedAt: string;
}

export const mockupEntry = (row: RowOf<"mockups">): Entry => ({
  ...row,
  title: row.title || "Untitled mockup",
  detail: [row.customerName, hatLabel(row)].filter(Boolean).join(" · "),
});

interface Props {
  entries: Entry[] | undefined;
  empty: ReactNode;
  onOpen(this: void, entry: Entry): void;
  onMore?(this: void, entry: Entry): void;
  rowTestID: string;
}

/** Saved things with their thumbnails, and a search over their words. */
export function LibraryList({ entries, empty, onOpen, onMore, rowTestID }: Props): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  if (!entries) return <Progress label="Opening" />;
  if (entries.length === 0) return empty;
  const words = query.toLowerCase().split(" ");
  const found = entries.filter(({ title, detail }) =>
    words.every((word) => `${title} ${detail}`.toLowerCase().includes(word)),
  );
  const { locale } = moneyFormat(null);
  return (
    <>
      <SearchField label="Search" value={query} onChangeText={setQuery} containerStyle={styles.search} />
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words." />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Tappable
              label={`${item.title}, ${item.detail}`}
              onPress={() => onOpen(item)}
              style={styles.open}
              testID={rowTestID}
            >
              <StoredImage name={item.thumbnailUri} style={styles.picture} />
              <View style={styles.words}>
                <Text variant="strong" numberOfLines={1}>
                  {item.title}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {item.detail}
                </Text>
                <Text variant="caption" color="muted">
                  {formatDay(calendarDate(item.updatedAt), locale)}
                </Text>
              </View>
            </Tappable>
            {onMore && (
              <IconButton icon={Ellipsis} label={`More for ${item.title}`} onPress={() => onMore(item)} />
            )}
          </View>
        )}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  open: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  picture: { width: 80, height: 80, borderRadius: radius.control, backgroundColor: colors.stage },
  words: { flex: 1 },
}));
