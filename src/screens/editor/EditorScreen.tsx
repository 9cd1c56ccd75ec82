import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useReducer, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { findColorway } from "@/catalog/hats";
import type { ScreenProps } from "@/components/routes";
import { LOGO_LAYER_ID } from "@/model/patch";
import { availableAngle } from "@/render/surfaces";
import {
  type EditorSession,
  editorSession,
  hasUnsavedChanges,
  useEditorSession,
} from "@/store/editorSession";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { makeStyles } from "@/ui/theme";
import { toastError } from "@/ui/toast";
import { useKeyboard } from "@/ui/useKeyboard";

import { loadFacts } from "./artFacts";
import { Dock } from "./Dock";
import { EditorHeader } from "./EditorHeader";
import { ChangeHat } from "./HatPanel";
import { usePanelsBeside } from "./panelRoom";
import { StageArea } from "./StageArea";
import { useKeepWork } from "./useKeepWork";

/** Undo or another hat can take away the chosen angle or layer, so each is looked up anew. */
function onShow(session: EditorSession): EditorSession {
  const { history, panel, selectedLayerId } = session;
  const { texts, logo } = history.present.patch;
  const text = texts.find(({ id }) => id === selectedLayerId) ?? texts[0];
  const layerId = panel === "text" ? text?.id : panel === "logo" && logo ? LOGO_LAYER_ID : null;
  return {
    ...session,
    angle: availableAngle(history.present, session.angle),
    selectedLayerId: layerId ?? null,
  };
}

function Editor({ session, onBack }: { session: EditorSession; onBack(this: void): void }): ReactNode {
  const styles = useStyles();
  const beside = usePanelsBeside();
  const { unavoided } = useKeyboard();
  const insets = useSafeAreaInsets();
  const mockup = session.history.present;
  const unsaved = hasUnsavedChanges(session);
  const saver = useKeepWork(unsaved);
  // The panels say what a font lacks, and how a logo shows, once those have loaded.
  const [, factsLoaded] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => void loadFacts(mockup.patch).then((loaded) => loaded && factsLoaded(), toastError),
    [mockup.patch],
  );

  if (mockup.baseType === "catalog" && !findColorway(mockup)) {
    return (
      <Screen title="Editor" onBack={onBack}>
        <EmptyState
          icon={TriangleAlert}
          title="This hat is not in the catalog"
          message="The patch is safe. Put it on another hat, or update the app."
        >
          <ChangeHat mockup={mockup} label="Choose a hat" />
        </EmptyState>
      </Screen>
    );
  }
  const shown = onShow(session);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          marginBottom: unavoided,
        },
      ]}
    >
      <EditorHeader mockup={mockup} angle={shown.angle} saved={!unsaved && mockup.version > 0} {...saver} />
      <View style={[styles.body, beside && styles.beside]}>
        <StageArea {...shown} />
        <Dock {...shown} />
      </View>
    </KeyboardAvoidingView>
  );
}

export default function EditorScreen({ navigation }: ScreenProps<"Editor">): ReactNode {
  const session = useEditorSession();
  // A discarded session stays on show while the screen slides away.
  const [last, setLast] = useState(session);
  if (session && session !== last) setLast(session);
  useEffect(
    () => navigation.addListener("focus", () => editorSession() ?? navigation.goBack()),
    [navigation],
  );
  return last && <Editor session={session ?? last} onBack={() => navigation.goBack()} />;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  beside: { flexDirection: "row" },
}));
