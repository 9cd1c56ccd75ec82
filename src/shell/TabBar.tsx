import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Bookmark from "lucide-react-native/icons/bookmark";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import PenTool from "lucide-react-native/icons/pen-tool";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tabs } from "@/components/routes";
import { tourTarget } from "@/components/tourTargets";
import { type Glyph, Icon } from "@/ui/Icon";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";

const GLYPHS: Record<keyof Tabs, Glyph> = {
  Design: PenTool,
  Saved: Bookmark,
  Orders: ClipboardList,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const ink = selected ? "accent" : "muted";
        const handle = `tab-${name.toLowerCase() as Lowercase<keyof Tabs>}` as const;
        return (
          <Tappable
            key={key}
            ref={tourTarget(handle)}
            role="tab"
            label={name}
            selected={selected}
            style={[styles.tab, selected && styles.selected]}
            testID={handle}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon glyph={GLYPHS[name as keyof Tabs]} color={ink} />
            <Text variant="label" color={ink} numberOfLines={1}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginTop: -1,
    borderTopWidth: 2,
    borderTopColor: "transparent",
  },
  selected: { borderTopColor: colors.accent },
}));
