import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DEFAULT_HAT, findColorway, hatLabel } from "@/catalog/hats";
import type { HatChoice } from "@/model/mockup";
import { rememberHat } from "@/store/usualHats";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { space } from "@/ui/tokens";

import { ColorwayStrip } from "./ColorwayStrip";
import { HatBrowser } from "./HatBrowser";

interface Props {
  visible: boolean;
  value: HatChoice;
  onPick(this: void, choice: HatChoice): void;
  onClose(this: void): void;
}

export function HatPickerSheet({ visible, value, onPick, onClose }: Props): ReactNode {
  const [picked, setPicked] = useState<HatChoice>();
  const choice = picked ?? value;
  const use = (): void => {
    setPicked(undefined);
    rememberHat(choice);
    onPick(choice);
  };
  return (
    <Sheet
      visible={visible}
      title="Choose a hat"
      layout="fill"
      onClose={onClose}
      footer={<Button kind="primary" label={`Use ${hatLabel(choice)}`} onPress={use} testID="picker-use" />}
    >
      <HatBrowser chosen={findColorway(choice) ?? findColorway(DEFAULT_HAT)} onPick={setPicked} />
      <View style={{ paddingVertical: space.xs }}>
        <ColorwayStrip value={choice} onChange={setPicked} />
      </View>
    </Sheet>
  );
}
