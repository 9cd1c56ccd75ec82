import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { useIsWide } from "@/ui/theme";

/** The room that a panel's controls have, in points. */
export interface PanelRoom {
  /** Beside the stage a panel shows all of its tools in one column, and its height is no limit. */
  beside: boolean;
  /** The keyboard is up under the panel, which then shows little more than the field. */
  typing: boolean;
  width: number;
  height: number;
}

export const PanelRoomContext = createContext<PanelRoom>({
  beside: true,
  typing: false,
  width: 0,
  height: 0,
});

export const usePanelRoom = (): PanelRoom => useContext(PanelRoomContext);

/** A window this wide and lower than it is wide, such as a phone on its side, has no height to share. */
const LANDSCAPE_FROM = 640;

export function usePanelsBeside(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWide() || (width >= LANDSCAPE_FROM && width > height);
}
