import alfaSlabOne from "@expo-google-fonts/alfa-slab-one/400Regular/AlfaSlabOne_400Regular.ttf";
import anton from "@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf";
import barlow from "@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf";
import bebasNeue from "@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf";
import blackOpsOne from "@expo-google-fonts/black-ops-one/400Regular/BlackOpsOne_400Regular.ttf";
import cinzel from "@expo-google-fonts/cinzel/800ExtraBold/Cinzel_800ExtraBold.ttf";
import graduate from "@expo-google-fonts/graduate/Graduate_400Regular.ttf";
import lobster from "@expo-google-fonts/lobster/400Regular/Lobster_400Regular.ttf";
import montserrat from "@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf";
import nationalPark from "@expo-google-fonts/national-park/700Bold/NationalPark_700Bold.ttf";
import oleoScript from "@expo-google-fonts/oleo-script/700Bold/OleoScript_700Bold.ttf";
import oswald from "@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf";
import pacifico from "@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf";
import permanentMarker from "@expo-google-fonts/permanent-marker/400Regular/PermanentMarker_400Regular.ttf";
import pirataOne from "@expo-google-fonts/pirata-one/400Regular/PirataOne_400Regular.ttf";
import robotoSlab from "@expo-google-fonts/roboto-slab/800ExtraBold/RobotoSlab_800ExtraBold.ttf";
import russoOne from "@expo-google-fonts/russo-one/400Regular/RussoOne_400Regular.ttf";
import rye from "@expo-google-fonts/rye/400Regular/Rye_400Regular.ttf";
import sancreek from "@expo-google-fonts/sancreek/Sancreek_400Regular.ttf";
import yellowtail from "@expo-google-fonts/yellowtail/400Regular/Yellowtail_400Regular.ttf";

import type { FontId } from "@/model/fonts";

export const FONT_FILES: Record<FontId, BundledAsset> = {
  "alfa-slab-one": alfaSlabOne,
  anton,
  barlow,
  "bebas-neue": bebasNeue,
  "black-ops-one": blackOpsOne,
  cinzel,
  graduate,
  lobster,
  montserrat,
  "national-park": nationalPark,
  "oleo-script": oleoScript,
  oswald,
  pacifico,
  "permanent-marker": permanentMarker,
  "pirata-one": pirataOne,
  "roboto-slab": robotoSlab,
  "russo-one": russoOne,
  rye,
  sancreek,
  yellowtail,
};
