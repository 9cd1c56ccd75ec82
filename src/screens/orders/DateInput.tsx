import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { useMoney } from "@/components/useMoney";
import { calendarDate, noonOf } from "@/model/calendarDate";
import { nowIso } from "@/platform/ids";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { useColors, useScheme } from "@/ui/theme";

import type { DateInputProps } from "./DateInput.types";
import { FILLS_BOX } from "./FieldBox";

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactNode {
  const { day } = useMoney();
  const { accent } = useColors();
  const scheme = useScheme();
  // The iOS calendar reports only a change of day, so the day it opens on needs a button to be chosen.
  const [marked, setMarked] = useState<string | null>(null);

  function open(): void {
    Keyboard.dismiss();
    const start = value ?? calendarDate(nowIso());
    if (Platform.OS === "ios") return setMarked(start);
    DateTimePickerAndroid.open({
      value: noonOf(start),
      onValueChange: (_, date) => onChange(calendarDate(date)),
    });
  }

  function accept(): void {
    onChange(marked);
    setMarked(null);
  }

  const shown = value === null ? "None" : day(value);
  return (
    <>
      <Tappable
        label={`${label}, ${shown}`}
        onPress={open}
        style={[FILLS_BOX, value !== null && styles.set]}
        testID={testID}
      >
        <Text color={value === null ? "muted" : "text"}>{shown}</Text>
        {value === null && <Icon glyph={Calendar} color="muted" size={20} />}
      </Tappable>
      {value !== null && (
        <IconButton
          icon={X}
          color="muted"
          label={`Clear ${label.toLowerCase()}`}
          onPress={() => onChange(null)}
        />
      )}
      {marked !== null && (
        <Sheet
          visible
          title={label}
          onClose={() => setMarked(null)}
          footer={<Button kind="primary" label="Done" onPress={accept} />}
        >
          <DateTimePicker
            display="inline"
            value={noonOf(marked)}
            onValueChange={(_, date) => setMarked(calendarDate(date))}
            accentColor={accent}
            themeVariant={scheme}
            style={styles.calendar}
            testID="calendar"
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ set: { paddingRight: 0 }, calendar: { alignSelf: "center" } });
