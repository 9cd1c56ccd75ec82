import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Angle } from "@/model/hat";
import type { Mockup } from "@/model/mockup";

export type Tabs = { Design: undefined; Saved: undefined; Orders: undefined; Settings: undefined };

/** A mockup as it stands, saved or not, and the angle that was on show. */
interface Shown {
  mockup: Mockup;
  angle: Angle;
}

export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;

  Editor: undefined;

  Preview: Shown;
  Handoff: Shown;
  /** Seats the editor's patch on the photo of this mockup. */
  HatPhoto: { mockup: Mockup };

  Proof: Shown;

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
