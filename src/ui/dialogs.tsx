import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { Button, type ButtonKind } from "./Button";
import { afterOverlayCloses, Overlay } from "./Overlay";
import { createSignal, useSignal } from "./signal";
import { Text } from "./Text";
import { TextField } from "./TextField";
import { makeStyles } from "./theme";
import { LIFTED, radius, space } from "./tokens";

interface Words {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  kind?: ButtonKind;
  testID?: string;
}

interface Field {
  label: string;
  initial: string;
  maxLength?: number;
}

interface Question extends Words {
  key: number;
  choices: Choice<unknown>[];
  field?: Field;
  answer(this: void, value: unknown): void;
}

const questions = createSignal<Question[]>([]);
let asked = 0;

async function ask<Value>(question: Omit<Question, "key" | "answer">): Promise<Value | null> {
  const key = asked++;
  const value = await new Promise((answer) =>
    questions.set([...questions.get(), { ...question, key, answer }]),
  );
  questions.set(questions.get().filter((open) => open.key !== key));
  await afterOverlayCloses();
  return value as Value | null;
}

/** Resolves with the chosen value, or null when the dialog is cancelled. */
export const choose = <const Value,>(question: Words & { choices: Choice<Value>[] }): Promise<Value | null> =>
  ask(question);

interface Confirming {
  confirmLabel: string;
  danger?: boolean;
}

function confirmChoice({ confirmLabel, danger }: Confirming): Choice<true> {
  return { value: true, label: confirmLabel, kind: danger ? "danger" : "primary", testID: "dialog-confirm" };
}

export async function confirm(question: Words & Confirming): Promise<boolean> {
  return (await choose({ ...question, choices: [confirmChoice(question)] })) ?? false;
}

/** Resolves with the typed text, trimmed, or null when the dialog is cancelled. */
export const prompt = (question: Words & Field & Confirming): Promise<string | null> =>
  ask({ ...question, field: question, choices: [confirmChoice(question)] });

/** Cancels every open dialog, as when what they ask about is no longer on show. */
export const cancelDialogs = (): void => questions.get().forEach((question) => question.answer(null));

function Dialog({
  title,
  message,
  cancelLabel = "Cancel",
  choices,
  field,
  answer,
}: Omit<Question, "key">): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState(field?.initial ?? "");
  return (
    <Overlay label={title} align="center" onClose={() => answer(null)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
          {field && (
            <TextField
              label={field.label}
              maxLength={field.maxLength}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => answer(text.trim())}
              autoFocus
              selectTextOnFocus
              testID="dialog-input"
            />
          )}
          <View style={styles.buttons}>
            {choices.map(({ value, ...button }, index) => (
              <Button key={index} {...button} onPress={() => answer(field ? text.trim() : value)} />
            ))}
            <Button kind="plain" label={cancelLabel} onPress={() => answer(null)} testID="dialog-cancel" />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function CurrentDialog(): ReactNode {
  const [current] = useSignal(questions);
  if (!current) return null;
  const { key, ...question } = current;
  return <Dialog key={key} {...question} />;
}

const useStyles = makeStyles((colors) => ({
  dialog: {
    width: "88%",
    maxWidth: 380,
    maxHeight: "86%",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: LIFTED,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.md },
  title: { fontSize: 20, lineHeight: 26 },
  buttons: { gap: space.sm, marginTop: space.sm },
}));
