import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

import type { Article } from "./article";

function withControls(text: string): ReactNode {
  return text.split("**").map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="strong">
        {part}
      </Text>
    ),
  );
}

export function ArticleBody({ article }: { article: Article }): ReactNode {
  return (
    // Holds the focus, so that a keyboard can scroll the text.
    <View style={styles.article} tabIndex={0} role="article" aria-label={article.title} testID="help-article">
      <Text color="muted">{article.summary}</Text>
      {article.passages.map(({ heading, steps, paragraphs }, passage) => (
        <View key={passage} style={styles.passage}>
          {heading !== undefined && (
            <Text variant="label" color="accent" role="heading" aria-level={2}>
              {heading}
            </Text>
          )}
          {steps?.map((step, index) => (
            <View key={step} style={styles.step}>
              <Text variant="strong" color="accent" figures style={styles.number}>
                {index + 1}
              </Text>
              <Text style={styles.words}>{withControls(step)}</Text>
            </View>
          ))}
          {paragraphs?.map((paragraph) => (
            <Text key={paragraph}>{withControls(paragraph)}</Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: space.xl },
  passage: { gap: space.sm },
  step: { flexDirection: "row", gap: space.sm },
  number: { minWidth: space.lg },
  words: { flex: 1 },
});
