import type { ComponentRef, RefObject } from "react";
import type { View } from "react-native";

export type CellRef = RefObject<ComponentRef<typeof View> | null>;

/** Has the Tab key and screen readers reach a list's recycled cell in the turn that its index gives it. */
export type UseReadingOrder = (cell: CellRef, index: number) => void;
