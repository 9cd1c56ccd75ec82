import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DraftOffer } from "@/components/DraftOffer";
import { Tour } from "@/screens/tour/Tour";
import { MessageHost } from "@/ui/MessageHost";
import { typefaces } from "@/ui/typefaces";

import { ErrorBoundary } from "./ErrorBoundary";
import { Navigation } from "./Navigation";
import { Services } from "./Services";
import { StartUp } from "./StartUp";
import { Themed } from "./Themed";

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(typefaces);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Themed>
            <StartUp>
              <Services />
              <ErrorBoundary>
                <Navigation />
                <Tour />
                <DraftOffer />
              </ErrorBoundary>
              <MessageHost />
            </StartUp>
          </Themed>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
