import { useEffect, useState } from "react";

import { countRecords, type Counts } from "@/store/backup/shelves";
import { storeState, useMemory } from "@/store/memory";
import type { Shelf } from "@/store/root";
import { toastError } from "@/ui/toast";

/** How many records a shelf holds, or undefined while they are counted. */
export function useCounts(shelf: Shelf): Counts | undefined {
  const revision = useMemory(() => storeState().root.revision);
  const [found, setFound] = useState<{ shelf: Shelf; counts: Counts }>();
  useEffect(() => {
    countRecords(shelf).then((counts) => setFound({ shelf, counts }), toastError);
  }, [shelf, revision]);
  return found?.shelf === shelf ? found.counts : undefined;
}
