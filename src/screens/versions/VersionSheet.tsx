import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { MockupImage } from "@/components/MockupImage";
import { sameDesign } from "@/model/design";
import type { Mockup } from "@/model/mockup";
import { designFacts } from "@/render/designFacts";
import { asMade, firstMadeAngle } from "@/render/lineup";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Segmented } from "@/ui/Segmented";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

const PICTURE_PX = 900;
const PICTURE_SHARE_OF_WINDOW = 0.4;

interface Props {
  version: Mockup;
  /** What the editor has now. */
  current: Mockup;
  onRestore(this: void): void;
  onClose(this: void): void;
}

/** One version, large. It swaps with the editor's design in the same spot, where small differences jump out. */
export function VersionSheet({ version, current, onRestore, onClose }: Props): ReactNode {
  const styles = useStyles();
  const units = useSetting("units");
  const height = useWindowDimensions().height * PICTURE_SHARE_OF_WINDOW;
  const [showsCurrent, setShowsCurrent] = useState(false);
  const name = `Version ${version.version}`;
  const isCurrent = sameDesign(version, current);
  const shown = showsCurrent ? current : version;
  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          icon={isCurrent ? undefined : RotateCcw}
          label={isCurrent ? "This is the design in the editor" : `Restore version ${version.version}`}
          disabled={isCurrent}
          onPress={onRestore}
          testID="version-restore"
        />
      }
    >
      {!isCurrent && (
        <Segmented
          label="Compare"
          options={[
            { value: false, label: name },
            { value: true, label: "In the editor" },
          ]}
          value={showsCurrent}
          onChange={setShowsCurrent}
        />
      )}
      <MockupImage
        mockup={asMade(shown)}
        angle={firstMadeAngle(shown)}
        sizePx={PICTURE_PX}
        keepLast
        label={showsCurrent ? "The design in the editor" : name}
        style={[styles.picture, { height }]}
      />
      <View>
        {designFacts(shown, units).map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Text variant="label" color="muted" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  picture: { borderRadius: radius.control, backgroundColor: colors.stage },
  fact: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  label: { flex: 2 },
  value: { flex: 5 },
}));
