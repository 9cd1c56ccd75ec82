import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";

import { DEFAULT_HAT, findColorway } from "@/catalog/hats";
import { HatBrowser } from "@/components/HatBrowser";
import { HelpButton } from "@/components/HelpButton";
import { pickHatPhoto } from "@/components/pickHatPhoto";
import { tourTarget } from "@/components/tourTargets";
import type { HatChoice, Mockup } from "@/model/mockup";
import { starterMockup } from "@/model/newMockup";
import { newId, nowIso } from "@/platform/ids";
import { openEditor } from "@/store/editorSession";
import { rememberHat } from "@/store/usualHats";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { toastError } from "@/ui/toast";

const mockupOn = (hat: HatChoice): Mockup =>
  starterMockup({ id: newId(), now: nowIso() }, hat, findColorway(hat)?.colorway.swatch);

export function CatalogScreen(): ReactNode {
  const navigation = useNavigation();
  const edit = (mockup: Mockup | null): void => {
    if (!mockup) return;
    openEditor(mockup);
    navigation.navigate("Editor");
  };
  const editOn = (hat: HatChoice): void => {
    edit(mockupOn(hat));
    rememberHat(hat);
  };
  const editPhoto = (source: "camera" | "gallery") => () =>
    void pickHatPhoto(mockupOn(DEFAULT_HAT), source).then(edit, toastError);
  const actions = (
    <>
      <IconButton
        icon={Camera}
        label="Take a hat photo"
        onPress={editPhoto("camera")}
        ref={tourTarget("hat-photo")}
      />
      <IconButton
        icon={ImagePlus}
        label="Choose a hat photo"
        onPress={editPhoto("gallery")}
        testID="hat-photo-pick"
      />
      <HelpButton article="catalog" />
    </>
  );
  return (
    <Screen title="Hat catalog" actions={actions}>
      <HatBrowser onPick={editOn} />
    </Screen>
  );
}
