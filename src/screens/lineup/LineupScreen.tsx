import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { choiceOf, DEFAULT_HAT, findColorway, findHat } from "@/catalog/hats";
import { HatPickerSheet } from "@/components/HatPickerSheet";
import { HelpButton } from "@/components/HelpButton";
import { PictureGrid } from "@/components/PictureGrid";
import type { ScreenProps } from "@/components/routes";
import { type Angle, ANGLE_LABELS, ANGLES } from "@/model/hat";
import { isInLineup, isLineupFull, withLineupHat } from "@/model/lineup";
import { type HatChoice, MAX_LINEUP, type Mockup } from "@/model/mockup";
import { isDrawable, lineupOf } from "@/render/lineup";
import { anglesOf } from "@/render/surfaces";
import { editMockup, useEditorSession } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { LineupColorways } from "./LineupColorways";
import { LineupTile } from "./LineupTile";

function Lineup({ mockup, onBack }: { mockup: Mockup; onBack(this: void): void }): ReactNode {
  const [wanted, setAngle] = useState<Angle>("angled");
  const [colorwaysOf, setColorwaysOf] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  const hats = lineupOf(mockup);
  const angles = ANGLES.filter((view) =>
    hats.some((hat) => isDrawable(hat) && !hat.leftOff.includes(view) && anglesOf(hat).includes(view)),
  );
  const angle = angles.includes(wanted) ? wanted : (angles[0] ?? "front");
  const [firstBlank] = hats.flatMap((hat) => findColorway(hat) ?? []);
  const browsed = findHat(colorwaysOf);
  const full = isLineupFull(mockup);

  function add(hat: HatChoice): void {
    setPicking(false);
    if (isInLineup(mockup, hat)) toast("That hat is in the lineup already");
    else editMockup((current) => withLineupHat(current, hat));
  }

  return (
    <Screen
      title="Lineup"
      onBack={onBack}
      actions={<HelpButton article="lineup" />}
      scroll
      padded
      wide
      testID="lineup-screen"
      footer={
        <View style={styles.buttons}>
          <Button
            label={firstBlank ? "Another hat" : "Add a catalog hat"}
            kind={firstBlank ? "secondary" : "primary"}
            icon={Plus}
            disabled={full}
            onPress={() => setPicking(true)}
            style={styles.button}
            testID="lineup-add-hat"
          />
          {firstBlank && (
            <Button
              kind="primary"
              label="Colorways"
              icon={Plus}
              onPress={() => setColorwaysOf(firstBlank.hat.id)}
              style={styles.button}
              testID="lineup-add-colorways"
            />
          )}
        </View>
      }
    >
      {angles.length > 1 && (
        <Segmented
          label="Angle"
          options={angles.map((value) => ({ value, label: ANGLE_LABELS[value] }))}
          value={angle}
          onChange={setAngle}
          style={styles.angles}
        />
      )}
      <PictureGrid>
        {hats.map((worn, index) => (
          <LineupTile
            key={`${worn.hatModelId} ${worn.colorwayId}`}
            worn={worn}
            angle={angle}
            isMain={index === 0}
            mainIsPhoto={mockup.baseType === "photo"}
            onColorways={() => setColorwaysOf(worn.hatModelId)}
            onEdit={onBack}
          />
        ))}
      </PictureGrid>
      <Text color="muted">
        {full
          ? `A lineup holds at most ${MAX_LINEUP + 1} hats.`
          : "Edit the patch once and every hat here follows. They all go on the proof, and each gets its own line in an order."}
      </Text>
      {browsed && <LineupColorways mockup={mockup} hat={browsed} onClose={() => setColorwaysOf(null)} />}
      {picking && (
        <HatPickerSheet
          visible
          value={firstBlank ? choiceOf(firstBlank) : DEFAULT_HAT}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export default function LineupScreen({ navigation }: ScreenProps<"Lineup">): ReactNode {
  const session = useEditorSession();
  return session && <Lineup mockup={session.history.present} onBack={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  angles: { width: "100%", maxWidth: 420, alignSelf: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
