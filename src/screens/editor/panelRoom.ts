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

/** A phone on its side has no height to share. */
const ON_ITS_SIDE = { leastWidth: 640, mostHeight: 480 };

export function usePanelsBeside(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWide() || (width >= ON_ITS_SIDE.leastWidth && height <= ON_ITS_SIDE.mostHeight);
}
