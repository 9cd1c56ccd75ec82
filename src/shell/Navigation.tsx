import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Routes, Tabs } from "@/components/routes";
import { CatalogScreen } from "@/screens/catalog/CatalogScreen";
import { onDemand } from "@/ui/onDemand";
import { Progress } from "@/ui/Progress";
import { useBrowserBack } from "@/ui/useBrowserBack";

import { TabBar } from "./TabBar";
import { UpdateBar } from "./UpdateBar";

const Tab = createBottomTabNavigator<Tabs>();
const Stack = createNativeStackNavigator<Routes>();

// Every screen but the Catalog is imported on demand, so that the web loads only what is opened.
const screen: typeof onDemand = (load) => onDemand(load, <Progress label="Opening" />);

const EditorScreen = screen(() => import("@/screens/editor/EditorScreen"));
const PreviewScreen = screen(() => import("@/screens/preview/PreviewScreen"));
const HandoffScreen = screen(() => import("@/screens/handoff/HandoffScreen"));
const LineupScreen = screen(() => import("@/screens/lineup/LineupScreen"));
const VersionsScreen = screen(() => import("@/screens/versions/VersionsScreen"));
const ProofScreen = screen(() => import("@/screens/proof/ProofScreen"));

const SavedScreen = screen(() => import("@/screens/saved/SavedScreen"));
const OrdersScreen = screen(() => import("@/screens/orders/OrdersScreen"));
const OrderScreen = screen(() => import("@/screens/orders/OrderScreen"));
const PricesScreen = screen(() => import("@/screens/prices/PricesScreen"));
const SecurityScreen = screen(() => import("@/screens/security/SecurityScreen"));
const BackupScreen = screen(() => import("@/screens/backup/BackupScreen"));

const SettingsScreen = screen(() => import("@/screens/settings/SettingsScreen"));
const ShopProfileScreen = screen(() => import("@/screens/settings/ShopProfileScreen"));
const FeedbackScreen = screen(() => import("@/screens/settings/FeedbackScreen"));
const LicensesScreen = screen(() => import("@/screens/settings/LicensesScreen"));
const QuickStartScreen = screen(() => import("@/screens/help/QuickStartScreen"));
const HelpScreen = screen(() => import("@/screens/help/HelpScreen"));

// From iOS 26 a swipe to the right anywhere goes back, which would fight with dragging a patch. The edge still does.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** In a browser the other tabs lie behind the one on show, where the Tab key would still reach them. */
function TabPage({ children }: { children: ReactNode }): ReactNode {
  const behind = { inert: !useIsFocused() };
  return (
    <View style={{ flex: 1 }} {...behind}>
      {children}
    </View>
  );
}

function TabScreens(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <UpdateBar />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      <Tab.Screen name="Design" component={CatalogScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function StackPage({ onBack, children }: { onBack(this: void): void; children: ReactNode }): ReactNode {
  useBrowserBack(onBack);
  return children;
}

export function Navigation(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={({ route, navigation, children }) =>
        route.name === "Tabs" ? (
          children
        ) : (
          <StackPage onBack={() => navigation.goBack()}>{children}</StackPage>
        )
      }
    >
      <Stack.Screen name="Tabs" component={TabScreens} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      {/* A swipe turns the hat here, so it cannot also go back. */}
      <Stack.Screen
        name="Preview"
        component={PreviewScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <Stack.Screen name="Handoff" component={HandoffScreen} />
      <Stack.Screen name="Lineup" component={LineupScreen} />
      <Stack.Screen name="Versions" component={VersionsScreen} />
      <Stack.Screen name="Proof" component={ProofScreen} />

      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Prices" component={PricesScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />

      <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="QuickStart" component={QuickStartScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
