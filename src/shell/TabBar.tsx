import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Bookmark from "lucide-react-native/icons/bookmark";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import PenTool from "lucide-react-native/icons/pen-tool";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tabs } from "@/components/routes";
import { tourTarget } from "@/components/tourTargets";
import type { Glyph } from "@/ui/Icon";
import { IconTab } from "@/ui/IconTab";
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
        const handle = `tab-${name.toLowerCase() as Lowercase<keyof Tabs>}` as const;
        return (
          <IconTab
            key={key}
            ref={tourTarget(handle)}
            icon={GLYPHS[name as keyof Tabs]}
            label={name}
            selected={index === state.index}
            testID={handle}
            onPress={() => {
              navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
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
}));
