import quickStart from "@assets/help/quick-start.mp4";
import VideoOff from "lucide-react-native/icons/video-off";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Video, { type ReactVideoSource } from "react-native-video";

import { HelpButton } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { openVideo } from "@/platform/video";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { palettes } from "@/ui/tokens";

function Player({ onFail }: { onFail(this: void): void }): ReactNode {
  const [source, setSource] = useState<ReactVideoSource>();
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    const opening = openVideo(quickStart);
    opening.then((video) => setSource(video.source), onFail);
    return () => void opening.then((video) => video.close(), onFail);
  }, [onFail]);
  if (!source) return <Progress label="Loading the video" />;
  return (
    <View style={styles.theater} testID="quick-start-video">
      <Video
        source={source}
        controls
        resizeMode="contain"
        // It has no sound, and leaves the shop's music playing.
        muted
        mixWithOthers="mix"
        disableFocus
        // A browser throws when a video that was told to play is closed before it has loaded.
        paused={!loaded}
        onLoad={() => setLoaded(true)}
        onError={onFail}
        style={styles.video}
      />
    </View>
  );
}

export default function QuickStartScreen({ navigation }: ScreenProps<"QuickStart">): ReactNode {
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  return (
    <Screen title="Quick Start" onBack={navigation.goBack} actions={<HelpButton article="first-job" />}>
      {failed ? (
        <EmptyState
          icon={VideoOff}
          title="The video didn't play"
          message="The question mark above has the same steps in writing."
        >
          <Button kind="primary" label="Try again" onPress={() => setFailed(false)} />
        </EmptyState>
      ) : (
        <Player onFail={fail} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The same ground as the video's own, in both themes.
  theater: { flex: 1, backgroundColor: palettes.dark.background },
  video: { flex: 1 },
});
