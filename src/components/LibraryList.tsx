import Ellipsis from "lucide-react-native/icons/ellipsis";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { calendarDate, formatDay } from "@/model/calendarDate";
import { moneyFormat } from "@/platform/locale";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { List } from "@/ui/List";
import { Progress } from "@/ui/Progress";
import { SearchField } from "@/ui/SearchField";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

import { type Entry, matching } from "./libraryEntries";
import { StoredImage } from "./pictures";

interface Actions {
  onOpen(this: void, entry: Entry): void;
  onMore?(this: void, entry: Entry): void;
  rowTestID: string;
}

const Row = memo(function Row({
  entry,
  locale,
  onOpen,
  onMore,
  rowTestID,
}: Actions & { entry: Entry; locale: string }) {
  const styles = useStyles();
  const { title, customer, detail } = entry;
  const day = formatDay(calendarDate(entry.updatedAt), locale);
  return (
    <View style={styles.row}>
      <Tappable
        label={[title, customer, detail, day].filter(Boolean).join(", ")}
        onPress={() => onOpen(entry)}
        style={styles.open}
        testID={rowTestID}
      >
        <StoredImage name={entry.thumbnailUri} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {customer !== null && <Text numberOfLines={1}>{customer}</Text>}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {day}
          </Text>
        </View>
      </Tappable>
      {onMore && (
        <IconButton
          icon={Ellipsis}
          label={`More for ${title}`}
          onPress={() => onMore(entry)}
          testID={`${rowTestID}-more`}
        />
      )}
    </View>
  );
});

interface Props extends Actions {
  /** Undefined while loading. */
  entries: Entry[] | undefined;
  empty: ReactNode;
  searchLabel: string;
  columns?: number;
}

/** Saved things with their thumbnails, and a search over their words. */
export function LibraryList({ entries, empty, searchLabel, columns = 1, ...actions }: Props): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const searched = useDeferredValue(query);
  const found = useMemo(() => entries && matching(entries, searched), [entries, searched]);
  if (!entries) return <Progress label="Opening" />;
  if (entries.length === 0) return empty;
  const { locale } = moneyFormat(null);
  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
        testID="library-search"
      />
      <List
        // A new search starts at the top, and so does a change, which moves its record there.
        key={`${columns} ${searched} ${entries[0]!.id}`}
        data={found}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="Nothing matches"
            message="Check the spelling, or try fewer words."
          >
            <Button label="Show everything" onPress={() => setQuery("")} />
          </EmptyState>
        }
        renderItem={({ item }) => <Row entry={item} locale={locale} {...actions} />}
        testID="library-list"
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
  picture: { width: 88, height: 88, borderRadius: radius.control, backgroundColor: colors.stage },
  words: { flex: 1 },
}));
