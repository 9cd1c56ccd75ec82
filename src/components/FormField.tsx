import type { ReactNode } from "react";
import { type FieldValues, useController, type UseControllerProps } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/ui/TextField";

/** For amounts and counts: a tap selects what is there, so that typing replaces it. */
export const DECIMAL_FIELD = { inputMode: "decimal", selectTextOnFocus: true, autoComplete: "off" } as const;
export const WHOLE_FIELD = { ...DECIMAL_FIELD, inputMode: "numeric" } as const;

interface Props<Values extends FieldValues, Output>
  extends TextFieldProps, Pick<UseControllerProps<Values, never, Output>, "control"> {
  name: UseControllerProps<Values>["name"];
  /** Rewrites the text when the field is left, to show how it was read. */
  tidy?(this: void, text: string): string;
  /** For a narrow field, whose row shows the message. */
  hideError?: boolean;
}

/** A text field of a react-hook-form form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, tidy, hideError, onBlur, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        if (tidy && tidy(value) !== value) onChange(tidy(value));
        field.onBlur();
        onBlur?.(event);
      }}
      error={hideError && message !== undefined ? "" : message}
      aria-invalid={fieldState.invalid}
      {...rest}
    />
  );
}
