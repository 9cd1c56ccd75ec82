import condensedSemiBold from "@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf";
import condensedBold from "@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf";
import regular from "@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf";
import medium from "@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf";
import semiBold from "@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf";

/** The files behind the families that the type scale names. */
export const typefaces = {
  "Barlow-Regular": regular,
  "Barlow-Medium": medium,
  "Barlow-SemiBold": semiBold,
  "BarlowCondensed-SemiBold": condensedSemiBold,
  "BarlowCondensed-Bold": condensedBold,
};
