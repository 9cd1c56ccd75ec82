import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { choiceOf, DEFAULT_HAT, findColorway, modelLabel } from "@/catalog/hats";
import { ColorwayStrip } from "@/components/ColorwayStrip";
import { HatPickerSheet } from "@/components/HatPickerSheet";
import { withHat } from "@/model/edits";
import type { Angle } from "@/model/hat";
import type { HatChoice, Mockup } from "@/model/mockup";
import { editMockup } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

import { CrownControls, MatchControls, PhotoSources } from "./PhotoFitControls";
import { PlacementTool } from "./PlacementTool";
import { Inset, Tools } from "./Tools";

const wear = (choice: HatChoice): void => editMockup((mockup) => withHat(mockup, choice));

export function ChangeHat({ mockup, label }: { mockup: Mockup; label: string }): ReactNode {
  const [picking, setPicking] = useState(false);
  const blank = findColorway(mockup);
  return (
    <>
      <Button label={label} onPress={() => setPicking(true)} testID="hat-change" />
      <HatPickerSheet
        visible={picking}
        value={blank ? choiceOf(blank) : DEFAULT_HAT}
        onPick={(choice) => {
          setPicking(false);
          wear(choice);
        }}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function Hat({ mockup }: { mockup: Mockup }): ReactNode {
  const blank = findColorway(mockup);
  if (!blank) {
    return (
      <PhotoSources>
        <ChangeHat mockup={mockup} label="Use a catalog hat" />
      </PhotoSources>
    );
  }
  return (
    <>
      <Inset row>
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={1}>
            {modelLabel(blank.hat)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {blank.colorway.name}
          </Text>
        </View>
        <ChangeHat mockup={mockup} label="Change hat" />
      </Inset>
      <ColorwayStrip value={choiceOf(blank)} onChange={wear} />
    </>
  );
}

export function HatPanel({ mockup, angle }: { mockup: Mockup; angle: Angle }): ReactNode {
  const fit = mockup.photoFit;
  const hat = { name: fit ? "Photo" : "Colorway", controls: <Hat mockup={mockup} /> };
  const placement = { name: "Placement", controls: <PlacementTool mockup={mockup} angle={angle} /> };
  if (!fit) return <Tools tools={[hat, placement]} />;
  const crown = { name: "Crown", controls: <CrownControls fit={fit} /> };
  const match = { name: "Match", controls: <MatchControls fit={fit} /> };
  return <Tools key="photo" tools={[crown, match, placement, hat]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
