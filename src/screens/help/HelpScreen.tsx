import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Article } from "@/components/help/article";
import { type ArticleId, TOPICS } from "@/components/help/articles";
import { QuickStartRow } from "@/components/help/QuickStartRow";
import { HelpSheet } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow, Section } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { SearchField } from "@/ui/SearchField";
import { space } from "@/ui/tokens";

import { searchHelp } from "./search";

export default function HelpScreen({ navigation }: ScreenProps<"Help">): ReactNode {
  const [query, setQuery] = useState("");
  const [open, setOpen] = useState<ArticleId | null>(null);
  const found = query.trim() === "" ? null : searchHelp(query);

  const row = ({ id, title }: Article<ArticleId>, detail: string): ReactNode => (
    <ListRow
      key={id}
      title={title}
      detail={detail}
      onPress={() => {
        Keyboard.dismiss();
        setOpen(id);
      }}
      testID="help-row"
    />
  );

  return (
    <Screen title="Help" onBack={navigation.goBack} scroll>
      <View style={styles.search}>
        <SearchField
          label="Search help"
          value={query}
          onChangeText={setQuery}
          maxLength={120}
          testID="help-search"
        />
      </View>
      {found === null ? (
        <>
          {TOPICS.map(({ title, articles }, index) => (
            <Section key={title} title={title}>
              {index === 0 && <QuickStartRow />}
              {articles.map((article) => row(article, article.summary))}
            </Section>
          ))}
        </>
      ) : found.length > 0 ? (
        <Section title={found.length === 1 ? "1 article" : `${found.length} articles`}>
          {found.map(({ article, snippet }) => row(article, snippet))}
        </Section>
      ) : (
        <EmptyState
          icon={SearchX}
          title="No articles match"
          message="Try another word, or tell us what you were looking for."
        >
          <Button label="Show all articles" onPress={() => setQuery("")} />
          <Button kind="plain" label="Send feedback" onPress={() => navigation.navigate("Feedback")} />
        </EmptyState>
      )}
      {open && <HelpSheet article={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingTop: space.lg } });
