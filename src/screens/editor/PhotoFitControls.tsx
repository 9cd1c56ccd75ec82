import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { putOnPhoto } from "@/components/pickHatPhoto";
import { type PhotoFit, photoFitSchema } from "@/model/mockup";
import { withPhotoFit } from "@/model/photoSurface";
import { formatLength } from "@/model/units";
import { editMockup, finishRun } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { Inset } from "./Tools";

interface FitSliderProps {
  fit: PhotoFit;
  name: Exclude<keyof PhotoFit, "aspect">;
  label: string;
  step: number;
  valueText: string;
}

function FitSlider({ fit, name, ...slider }: FitSliderProps): ReactNode {
  const { minValue, maxValue } = photoFitSchema.shape[name];
  return (
    <Slider
      {...slider}
      min={minValue!}
      max={maxValue!}
      value={fit[name]}
      onChange={(value) => editMockup((mockup) => withPhotoFit(mockup, { [name]: value }), `photo ${name}`)}
      onRelease={finishRun}
    />
  );
}

const percent = (share: number): string => `${Math.round(share * 100)}%`;

/** Tells the painter how the hat sits in a photo. */
export function CrownControls({ fit }: { fit: PhotoFit }): ReactNode {
  return (
    <Inset>
      <FitSlider fit={fit} name="curve" label="Curve" step={0.05} valueText={percent(fit.curve)} />
      <FitSlider fit={fit} name="turn" label="Turn" step={1} valueText={`${fit.turn}°`} />
      <FitSlider fit={fit} name="tilt" label="Tilt" step={1} valueText={`${fit.tilt}°`} />
    </Inset>
  );
}

/** Corrects what is guessed from the photo: how much light is on the hat, and how large things are. */
export function MatchControls({ fit }: { fit: PhotoFit }): ReactNode {
  const units = useSetting("units");
  const light = fit.light === 0 ? "Auto" : `${fit.light > 0 ? "+" : "−"}${percent(Math.abs(fit.light))}`;
  return (
    <Inset>
      <FitSlider fit={fit} name="light" label="Light" step={0.05} valueText={light} />
      <FitSlider
        fit={fit}
        name="spanIn"
        label="Photo spans"
        step={0.25}
        valueText={formatLength(fit.spanIn, units)}
      />
      <Text variant="caption" color="muted">
        The real length across the photo’s longer side. It changes how large the patch looks, not its size.
      </Text>
    </Inset>
  );
}

/** `children` is the way back to a catalog hat. */
export function PhotoSources({ children }: { children: ReactNode }): ReactNode {
  const task = useTask();
  return (
    <Inset>
      <View style={styles.buttons}>
        <Button
          label="Take another"
          disabled={task.busy}
          onPress={() => task.run(() => putOnPhoto("camera"))}
        />
        <Button
          label="Choose another"
          disabled={task.busy}
          onPress={() => task.run(() => putOnPhoto("gallery"))}
        />
        {children}
        <HelpButton article="photo" />
      </View>
    </Inset>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm } });
