import type { ReactNode } from "react";

import type { CatalogHat } from "@/catalog/hats";
import { ColorwaySheet } from "@/components/ColorwaySheet";
import {
  furtherHats,
  isInLineup,
  isLineupFull,
  sameHat,
  withLineupHat,
  withoutLineupHat,
} from "@/model/lineup";
import { type HatChoice, MAX_LINEUP, type Mockup } from "@/model/mockup";
import { hatsText } from "@/model/order";
import { editMockup } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { toast, toastError } from "@/ui/toast";

interface Props {
  mockup: Mockup;
  hat: CatalogHat;
  onClose(this: void): void;
}

/** Every colorway of one model. Each tap changes the lineup at once. */
export function LineupColorways({ mockup, hat, onClose }: Props): ReactNode {
  function toggle(choice: HatChoice): void {
    if (sameHat(choice, mockup)) toast("This is the main hat, so it stays");
    else if (isInLineup(mockup, choice)) editMockup((current) => withoutLineupHat(current, choice));
    else if (isLineupFull(mockup)) toastError(`A lineup holds at most ${MAX_LINEUP + 1} hats.`);
    else editMockup((current) => withLineupHat(current, choice));
  }

  return (
    <ColorwaySheet
      hat={hat}
      chosen={[mockup, ...mockup.lineup]}
      onPick={toggle}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={`Done, ${hatsText(furtherHats(mockup).length + 1)}`}
          onPress={onClose}
          testID="colorways-done"
        />
      }
    />
  );
}
