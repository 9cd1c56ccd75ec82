import CircleAlert from "lucide-react-native/icons/circle-alert";
import History from "lucide-react-native/icons/history";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { PictureGrid } from "@/components/PictureGrid";
import { StoredImage } from "@/components/pictures";
import type { ScreenProps } from "@/components/routes";
import { useMoney } from "@/components/useMoney";
import { formatMoment } from "@/model/calendarDate";
import { withDesignOf } from "@/model/edits";
import type { Mockup } from "@/model/mockup";
import { MAX_VERSIONS } from "@/model/snapshot";
import { versionSummary } from "@/model/versions";
import { reasonOf } from "@/store/commit";
import { editMockup, useEditorSession } from "@/store/editorSession";
import { savedVersions } from "@/store/mockups";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toast } from "@/ui/toast";
import { radius, space } from "@/ui/tokens";

import { VersionSheet } from "./VersionSheet";

interface Props {
  mockup: Mockup;
  onBack(this: void): void;
}

function VersionGrid({ mockup, versions, onBack }: Props & { versions: Mockup[] }): ReactNode {
  const styles = useStyles();
  const { locale } = useMoney();
  const [shown, setShown] = useState<Mockup | null>(null);

  function restore(version: Mockup): void {
    setShown(null);
    editMockup((current) => withDesignOf(current, version));
    onBack();
    toast(`Version ${version.version} is back. Save to keep it.`);
  }

  return (
    <>
      <PictureGrid>
        {versions.map((version, index) => {
          const name = `Version ${version.version}${index === 0 ? ", latest" : ""}`;
          const when = formatMoment(version.updatedAt, locale);
          const summary = versionSummary(version, versions.slice(index + 1));
          return (
            <Tappable
              key={version.version}
              label={`${name}, ${when}, ${summary}`}
              onPress={() => setShown(version)}
              testID="version"
            >
              <StoredImage name={version.thumbnailUri} style={styles.picture} />
              <Text variant="strong">{name}</Text>
              <View>
                <Text variant="caption">{summary}</Text>
                <Text variant="caption" color="muted">
                  {when}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </PictureGrid>
      <Text color="muted">
        Each save that changes the design keeps the one before. The first always stays, with the latest{" "}
        {MAX_VERSIONS}.
      </Text>
      {shown && (
        <VersionSheet
          version={shown}
          current={mockup}
          onRestore={() => restore(shown)}
          onClose={() => setShown(null)}
        />
      )}
    </>
  );
}

function Versions({ mockup, onBack }: Props): ReactNode {
  const [read, setRead] = useState<Mockup[] | { problem: string }>();
  useEffect(() => {
    savedVersions(mockup.id).then(setRead, (error) => setRead({ problem: reasonOf(error) }));
  }, [mockup.id]);
  const versions = Array.isArray(read) ? read : [];
  const problem = read && "problem" in read ? read.problem : null;

  return (
    <Screen
      title="Versions"
      onBack={onBack}
      actions={<HelpButton article="versions" />}
      scroll={versions.length > 0}
      padded
      wide
      testID="versions-screen"
    >
      {!read && <Progress label="Opening" />}
      {versions.length > 0 && <VersionGrid mockup={mockup} versions={versions} onBack={onBack} />}
      {read && versions.length === 0 && (
        <EmptyState
          icon={problem ? CircleAlert : History}
          title={problem ? "Can't read the versions" : "No versions yet"}
          message={
            problem ?? "Save the mockup. After that, each save that changes the design keeps the one before."
          }
        >
          <Button label="Back to the editor" onPress={onBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

export default function VersionsScreen({ navigation }: ScreenProps<"Versions">): ReactNode {
  const session = useEditorSession();
  return session && <Versions mockup={session.history.present} onBack={() => navigation.goBack()} />;
}

const useStyles = makeStyles((colors) => ({
  picture: {
    width: "100%",
    aspectRatio: 1,
    marginBottom: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
}));
