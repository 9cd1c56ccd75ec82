import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";
import { type ColorName, radius, space } from "./tokens";

const TONES = {
  info: { glyph: Info, ink: "muted", ground: "sunken" },
  success: { glyph: CircleCheck, ink: "success", ground: "successWash" },
  warning: { glyph: TriangleAlert, ink: "warning", ground: "warningWash" },
  danger: { glyph: CircleAlert, ink: "danger", ground: "dangerWash" },
} satisfies Record<string, { glyph: Glyph; ink: ColorName; ground: ColorName }>;

interface Props {
  tone?: keyof typeof TONES;
  message: string;
  /** More words, or buttons, under the message. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ tone = "info", message, children, testID }: Props): ReactNode {
  const { glyph, ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.notice, { backgroundColor }]} testID={testID}>
      <Icon glyph={glyph} color={ink} />
      <View style={styles.words}>
        <Text role={tone === "danger" ? "alert" : undefined}>{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.sm },
});
