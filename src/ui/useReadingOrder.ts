import type { UseReadingOrder } from "./useReadingOrder.types";

/** Phones go by where a view is on the screen. */
export const useReadingOrder: UseReadingOrder = () => {};
