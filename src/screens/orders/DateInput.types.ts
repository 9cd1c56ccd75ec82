/** Picks a calendar date with the platform's own calendar. It goes inside a `FieldBox`. */
export interface DateInputProps {
  label: string;
  value: string | null;
  onChange(this: void, date: string | null): void;
  testID?: string;
}
