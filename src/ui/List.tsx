import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, type ReactNode, type Ref, type RefObject, use, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

import { useReadingOrder } from "./useReadingOrder";
import type { CellRef } from "./useReadingOrder.types";

export type ListRef<Item> = FlashListRef<Item>;

const RowCount = createContext<RefObject<number>>({ current: 0 });

/** A row's size can arrive after a search has removed the row, and FlashList 2.3 then throws. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number; ref: CellRef }): ReactNode {
  const count = use(RowCount);
  useReadingOrder(view.ref, index);
  return <View {...view} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}

/** A list or grid that mounts only the rows in view. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }): ReactNode {
  const count = useRef(0);
  const length = props.data?.length ?? 0;
  useLayoutEffect(() => {
    count.current = length;
    return () => {
      count.current = 0;
    };
  }, [length]);
  return (
    <RowCount value={count}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </RowCount>
  );
}
