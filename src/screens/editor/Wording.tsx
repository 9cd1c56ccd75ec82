import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";

import {
  NEW_WORDING,
  plainText,
  withFittedText,
  withNewText,
  withoutLayer,
  wordingOf,
} from "@/model/artEdits";
import { MAX_TEXT_LAYERS, MAX_TEXT_LENGTH, type PatchDesign, type TextLayer } from "@/model/patch";
import { newId } from "@/platform/ids";
import { finishRun, setView } from "@/store/editorSession";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { TextField, type TextFieldRef } from "@/ui/TextField";

import { editArt, measureText, missingIn } from "./artFacts";
import { Inset, Strip } from "./Tools";

const RUN = "wording";

function missingMessage(text: TextLayer | undefined): string | undefined {
  const missing = text ? missingIn(text) : [];
  if (missing.length === 0) return undefined;
  const named = missing.map((character) => `“${character}”`).join(", ");
  return `This font has no ${named}, so the patch leaves ${missing.length === 1 ? "it" : "them"} out.`;
}

const withLine = (patch: PatchDesign, id: string, content: string): PatchDesign =>
  withNewText(patch, plainText(patch, id, content), measureText);

export function Wording({ patch, text }: { patch: PatchDesign; text: TextLayer | undefined }): ReactNode {
  const field = useRef<TextFieldRef>(null);

  function type(typed: string): void {
    const content = wordingOf(typed);
    editArt(
      (to) => {
        // With no text yet, the first letter typed makes the layer.
        const id = text?.id ?? to.texts[0]?.id;
        return id ? withFittedText(to, id, { content }, measureText) : withLine(to, newId(), content);
      },
      { run: RUN },
    );
  }

  function addLine(): void {
    const id = newId();
    field.current?.blur();
    editArt((to) => withLine(to, id, NEW_WORDING));
    setView({ selectedLayerId: id });
    // Once the field shows the new line, focusing it selects the wording, ready to be typed over.
    requestAnimationFrame(() => field.current?.focus());
  }

  function select(id: string): void {
    finishRun();
    setView({ selectedLayerId: id });
  }

  return (
    <>
      <Inset row>
        <TextField
          ref={field}
          label="Wording"
          hideLabel
          placeholder="Type a name or a slogan"
          value={text?.content ?? ""}
          trailing={text && `${Array.from(text.content).length}/${MAX_TEXT_LENGTH}`}
          error={missingMessage(text)}
          onChangeText={type}
          onBlur={finishRun}
          selectTextOnFocus={text?.content === NEW_WORDING}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          containerStyle={styles.field}
          testID="text-content"
        />
        {text && (
          <IconButton
            icon={Trash}
            label="Remove this line"
            onPress={() => editArt((to) => withoutLayer(to, text.id, measureText))}
            testID="text-remove"
          />
        )}
      </Inset>
      {text && (
        <Strip wraps>
          {patch.texts.map(({ id, content }) => (
            <Chip
              key={id}
              label={content.trim() || "Empty line"}
              selected={id === text.id}
              onPress={() => select(id)}
            />
          ))}
          {patch.texts.length < MAX_TEXT_LAYERS && (
            <Chip
              label="Add a line"
              leading={<Icon glyph={Plus} size={16} />}
              onPress={addLine}
              testID="text-add"
            />
          )}
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
