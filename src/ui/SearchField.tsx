import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";
import { space } from "./tokens";

interface Props extends TextFieldProps {
  value: string;
  onChangeText(this: void, text: string): void;
}

export function SearchField(props: Props): ReactNode {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} color="muted" size={20} />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            color="muted"
            label="Clear search"
            onPress={() => props.onChangeText("")}
            style={{ marginRight: -space.md }}
          />
        )
      }
      {...props}
    />
  );
}
