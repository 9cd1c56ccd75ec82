import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { SliderTrackProps } from "./SliderTrack.types";
import { useColors } from "./theme";
import { TOUCH_TARGET } from "./tokens";

export function SliderTrack(props: SliderTrackProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueText }}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      onValueChange={props.onChange}
      onSlidingComplete={props.onRelease}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={Platform.OS === "android" ? colors.accent : undefined}
      tapToSeek
      style={{ flex: 1, height: TOUCH_TARGET }}
      testID={props.testID}
    />
  );
}
