import type { LeavePage } from "./leavePage.types";

export const leavePage: LeavePage = {
  guard(isUnsafe) {
    const onLeave = (event: BeforeUnloadEvent): void => {
      if (isUnsafe()) event.preventDefault();
    };
    addEventListener("beforeunload", onLeave);
    return () => removeEventListener("beforeunload", onLeave);
  },
};
