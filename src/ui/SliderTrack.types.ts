export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value as it is shown and spoken, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(this: void, value: number): void;
  /** The drag or key press is over. */
  onRelease?(this: void, value: number): void;
  testID?: string;
}
