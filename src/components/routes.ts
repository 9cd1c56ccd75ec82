import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";

export type Tabs = { Design: undefined; Saved: undefined; Orders: undefined; Settings: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;

  Editor: undefined;
  Preview: { mockup: Mockup; angle: Angle };
  Handoff: { mockup: Mockup; angle: Angle };
  Lineup: undefined;
  Versions: undefined;
  Proof: undefined;

  Order: { orderId: string } | { fromMockupId: string } | undefined;
  Security: undefined;
  Prices: undefined;

  Backup: { exportNow: boolean } | undefined;

  Help: undefined;
  QuickStart: undefined;
  ShopProfile: undefined;
  Feedback: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // oxlint-disable-next-line no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends Routes {}
  }
}
