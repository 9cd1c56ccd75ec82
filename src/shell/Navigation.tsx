import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { lazy, type ReactElement, type ReactNode, Suspense } from "react";

import type { Routes, Tabs } from "@/components/routes";
import { CatalogScreen } from "@/screens/catalog/CatalogScreen";
import { Progress } from "@/ui/Progress";

import { TabBar } from "./TabBar";
import { UpdateBar } from "./UpdateBar";

const Tab = createBottomTabNavigator<Tabs>();
const Stack = createNativeStackNavigator<Routes>();

// Every screen but the Catalog is a lazy import, so that the web loads only what is opened.

const EditorScreen = lazy(() => import("@/screens/editor/EditorScreen"));
const PreviewScreen = lazy(() => import("@/screens/preview/PreviewScreen"));
const HandoffScreen = lazy(() => import("@/screens/handoff/HandoffScreen"));
const LineupScreen = lazy(() => import("@/screens/lineup/LineupScreen"));
const VersionsScreen = lazy(() => import("@/screens/versions/VersionsScreen"));
const ProofScreen = lazy(() => import("@/screens/proof/ProofScreen"));

const SavedScreen = lazy(() => import("@/screens/saved/SavedScreen"));
const OrdersScreen = lazy(() => import("@/screens/orders/OrdersScreen"));
const OrderScreen = lazy(() => import("@/screens/orders/OrderScreen"));
const PricesScreen = lazy(() => import("@/screens/prices/PricesScreen"));
const SecurityScreen = lazy(() => import("@/screens/security/SecurityScreen"));
const BackupScreen = lazy(() => import("@/screens/backup/BackupScreen"));

const SettingsScreen = lazy(() => import("@/screens/settings/SettingsScreen"));
const ShopProfileScreen = lazy(() => import("@/screens/settings/ShopProfileScreen"));
const FeedbackScreen = lazy(() => import("@/screens/settings/FeedbackScreen"));
const LicensesScreen = lazy(() => import("@/screens/settings/LicensesScreen"));
const QuickStartScreen = lazy(() => import("@/screens/help/QuickStartScreen"));
const HelpScreen = lazy(() => import("@/screens/help/HelpScreen"));

// From iOS 26 a swipe to the right anywhere goes back, which would fight with dragging a patch. The edge still does.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const whileLoading = ({ children }: { children: ReactNode }): ReactElement => (
  <Suspense fallback={<Progress label="Opening" />}>{children}</Suspense>
);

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
      screenLayout={whileLoading}
    >
      <Tab.Screen name="Design" component={CatalogScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={whileLoading}>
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
