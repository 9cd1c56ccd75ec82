import Eraser from "lucide-react-native/icons/eraser";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import {
  linesDown,
  plainText,
  withFittedText,
  withNewText,
  withoutLayer,
  withoutSamples,
  wordingOf,
} from "@/model/artEdits";
import { MAX_TEXT_LAYERS, MAX_TEXT_LENGTH, type PatchDesign, type TextLayer } from "@/model/patch";
import { isSample, ownWording, sampleId } from "@/model/sampleWording";
import { newId } from "@/platform/ids";
import { finishRun, selectLayer } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { TextField, type TextFieldRef } from "@/ui/TextField";
import { makeStyles } from "@/ui/theme";
import { space, TOUCH_TARGET } from "@/ui/tokens";

import { editArt, measureText, missingIn } from "./artFacts";
import { usePanelRoom } from "./panelRoom";
import { Inset, useScrollTool } from "./Tools";

const NEW_WORDING = "YOUR TEXT";
/** The count of characters shows from here on. */
const COUNT_FROM = 25;
/** A panel this high shows three lines and the buttons. */
const ROOMY_FROM = 200;

/** The fields on show, by their layer's id, so that Next can go from one to another. */
type Fields = Map<string, TextFieldRef>;

function missingMessage(text: TextLayer): string | undefined {
  const missing = missingIn(text);
  if (missing.length === 0) return undefined;
  const named = missing.map((character) => `“${character}”`).join(", ");
  return `This font has no ${named}, so the patch leaves ${missing.length === 1 ? "it" : "them"} out.`;
}

/** Sets a line's wording, and adds the line if the patch does not have it yet. */
function write(id: string, content: string, run?: string): void {
  editArt(
    (to) =>
      to.texts.some((text) => text.id === id)
        ? withFittedText(to, id, { content }, measureText)
        : withNewText(to, plainText(to, id, content), measureText),
    { run },
  );
  selectLayer(id);
}

interface LineProps {
  id: string;
  label: string;
  /** Undefined for the empty field that a patch with no wording shows. */
  content: string | undefined;
  error: string | undefined;
  selected: boolean;
  autoFocus: boolean;
  nextId: string | undefined;
  fields: Fields;
}

const Line = memo(function Line({
  id,
  label,
  content,
  error,
  selected,
  autoFocus,
  nextId,
  fields,
}: LineProps) {
  const styles = useStyles();
  const { typing, height } = usePanelRoom();
  const scrollTo = useScrollTool();
  const [top, setTop] = useState(0);
  useEffect(() => {
    if (selected && (typing || top > height - TOUCH_TARGET)) scrollTo(top);
  }, [selected, typing, top, height, scrollTo]);

  const length = Array.from(content ?? "").length;
  const select = (): void => selectLayer(id);
  function next(): void {
    if (!nextId) return;
    selectLayer(nextId);
    fields.get(nextId)?.focus();
  }
  return (
    <View style={styles.line} onLayout={(event) => setTop(event.nativeEvent.layout.y)}>
      <View style={[styles.mark, selected && content !== undefined && styles.marked]} />
      <TextField
        ref={(field) => {
          if (field) fields.set(id, field);
          else fields.delete(id);
        }}
        label={label}
        hideLabel
        placeholder="Type a name or a slogan"
        value={content ?? ""}
        trailing={
          length >= COUNT_FROM ? (
            <Text variant="caption" color="muted" figures>
              {length}/{MAX_TEXT_LENGTH}
            </Text>
          ) : undefined
        }
        error={error}
        onChangeText={(typed) => write(id, wordingOf(typed), `wording ${id}`)}
        // The Tab key passes through every line on its way to the other controls, and must not choose the last.
        onFocus={Platform.OS === "web" ? undefined : select}
        onPointerDown={select}
        onBlur={finishRun}
        onSubmitEditing={next}
        submitBehavior={nextId ? "submit" : "blurAndSubmit"}
        returnKeyType={nextId ? "next" : "done"}
        selectTextOnFocus={content !== undefined && isSample({ id, content })}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        containerStyle={styles.field}
        testID={selected ? "text-content" : "text-line"}
      />
      <IconButton
        icon={Trash}
        color="muted"
        label={`Remove ${label.toLowerCase()}`}
        disabled={content === undefined}
        onPress={() => editArt((to) => withoutLayer(to, id, measureText))}
        testID={selected ? "text-remove" : undefined}
      />
    </View>
  );
});

/** A field for each line, from the top of the patch down. */
export function Wording({ patch, text }: { patch: PatchDesign; text: TextLayer | undefined }): ReactNode {
  const styles = useStyles();
  const [fields] = useState<Fields>(() => new Map());
  // The empty field has its line's id from the start, so that it keeps the keyboard when the first letter makes it.
  const [firstId] = useState(newId);
  const [addedId, setAddedId] = useState<string>();
  const lines = linesDown(patch);
  const { beside, height } = usePanelRoom();
  // In a low panel the buttons would be out of sight under the lines, with nothing to say that they are there.
  const low = !beside && height < ROOMY_FROM;

  function addLine(): void {
    const id = sampleId(newId(), NEW_WORDING);
    setAddedId(id);
    write(id, NEW_WORDING);
  }

  const actions = text && (
    <Inset>
      <View style={styles.actions}>
        <Button
          kind="plain"
          icon={Plus}
          label="Add a line"
          disabled={lines.length >= MAX_TEXT_LAYERS}
          onPress={addLine}
          testID="text-add"
        />
        {lines.some(isSample) && ownWording(patch).length > 0 && (
          <Button
            kind="plain"
            icon={Eraser}
            label="Remove samples"
            onPress={() => editArt((to) => withoutSamples(to, measureText))}
            testID="text-remove-samples"
          />
        )}
        <HelpButton article="lettering" />
      </View>
    </Inset>
  );
  const shown = lines.length > 0 ? lines : [{ id: firstId, content: undefined }];
  return (
    <>
      {low && actions}
      {shown.map((line, index) => (
        <Line
          key={line.id}
          id={line.id}
          label={`Line ${index + 1}`}
          content={line.content}
          error={line.content === undefined ? undefined : missingMessage(line)}
          selected={!text || line.id === text.id}
          autoFocus={line.id === addedId}
          nextId={shown[index + 1]?.id}
          fields={fields}
        />
      ))}
      {!low && actions}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: "row", alignItems: "flex-start", paddingRight: space.xs },
  mark: { width: 4, height: 46, marginRight: space.md, borderTopRightRadius: 2, borderBottomRightRadius: 2 },
  marked: { backgroundColor: colors.accent },
  field: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginLeft: -space.sm,
    marginRight: -space.md,
  },
}));
