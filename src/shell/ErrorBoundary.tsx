import { reloadAppAsync } from "expo";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode, useEffect, useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { reportError } from "@/platform/crash";
import { reasonOf, saveErrorMessage } from "@/store/commit";
import { saveDraft } from "@/store/drafts";
import { closeEditor, editorSession, hasUnsavedChanges } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { cancelDialogs } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";

type Rescue = { state: "working" | "nothing open" | "kept" } | { state: "failed"; message: string };

/** The editor's session lives outside React, so it is still whole after its screen has failed. */
async function rescueDraft(): Promise<Rescue> {
  const session = editorSession();
  const unsaved = session !== null && hasUnsavedChanges(session);
  try {
    if (unsaved) await saveDraft(session.history.present);
  } catch (error) {
    return { state: "failed", message: saveErrorMessage(error) };
  }
  closeEditor();
  return { state: unsaved ? "kept" : "nothing open" };
}

function ErrorScreen({ error, onContinue }: { error: unknown; onContinue(this: void): void }): ReactNode {
  const styles = useStyles();
  const [rescue, setRescue] = useState<Rescue>({ state: "working" });
  const keepDraft = (): void => void rescueDraft().then(setRescue);
  useEffect(keepDraft, []);
  const disabled = rescue.state === "working";
  const downloadNote =
    error instanceof Error && error.name === "AsyncRequireError"
      ? "Part of the app didn't download. Once you have a connection, restart the app. "
      : "";
  const draftNote = rescue.state === "kept" ? " The design you were working on is kept as a draft." : "";
  return (
    <SafeAreaView style={styles.screen} testID="error-screen">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message={`${downloadNote}Everything you saved is safe.${draftNote}`}
      >
        {rescue.state === "failed" && (
          <Notice tone="danger" message={`The design you were working on has changes. ${rescue.message}`}>
            <Button label="Try keeping it again" onPress={keepDraft} />
          </Notice>
        )}
        <Button
          kind="primary"
          label="Keep going"
          disabled={disabled}
          onPress={onContinue}
          testID="error-continue"
        />
        <Button
          kind="plain"
          label="Restart the app"
          disabled={disabled}
          onPress={() => void reloadAppAsync()}
        />
        <Text variant="caption" color="muted" centered selectable numberOfLines={4}>
          {reasonOf(error)}
        </Text>
      </EmptyState>
    </SafeAreaView>
  );
}

interface State {
  failure: { error: unknown } | null;
}

/** Going on mounts the children afresh, which offers the draft back. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override componentDidCatch(error: unknown): void {
    cancelDialogs();
    reportError(error);
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorScreen error={failure.error} onContinue={() => this.setState({ failure: null })} />;
  }
}

const useStyles = makeStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
