import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import Archive from "lucide-react-native/icons/archive";
import BookOpen from "lucide-react-native/icons/book-open";
import Bug from "lucide-react-native/icons/bug";
import Info from "lucide-react-native/icons/info";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import MessageSquare from "lucide-react-native/icons/message-square";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Signpost from "lucide-react-native/icons/signpost";
import Store from "lucide-react-native/icons/store";
import Tags from "lucide-react-native/icons/tags";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { BackupReminder } from "@/components/BackupReminder";
import { HelpButton, HelpSheet } from "@/components/HelpButton";
import { QuickStartRow } from "@/components/help/QuickStartRow";
import { tourTarget } from "@/components/tourTargets";
import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import type { Settings } from "@/model/settings";
import { saveErrorMessage } from "@/store/commit";
import { useRows } from "@/store/records";
import { updateSettings, useSetting } from "@/store/settings";
import { ListRow, Section } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toastError } from "@/ui/toast";
import { Toggle } from "@/ui/Toggle";
import { space } from "@/ui/tokens";

import { OfflineRow } from "./OfflineRow";

const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function change(settings: Partial<Settings>): void {
  updateSettings(settings).catch((error: unknown) => toastError(saveErrorMessage(error)));
}

export default function SettingsScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const appearance = useSetting("appearance");
  const shopName = useSetting("shopName");
  const crashReports = useSetting("crashReports");
  const lastBackupAt = useSetting("lastBackupAt");
  const tourDone = useSetting("tourDone");
  const queued = useRows("outbox")?.length ?? 0;
  const [explaining, setExplaining] = useState(false);
  const { day } = useMoney();

  function replayTour(): void {
    navigation.navigate("Tabs", { screen: "Design" });
    change({ tourDone: false });
  }

  return (
    // The key scrolls back to the top for the tour, which points at these rows.
    <Screen key={String(tourDone)} title="Settings" actions={<HelpButton article="settings" />} scroll>
      <BackupReminder />
      <Section title="Your shop">
        <ListRow
          icon={Store}
          title="Shop profile"
          detail={shopName || "Name, logo, currency, units and tax"}
          onPress={() => navigation.navigate("ShopProfile")}
          testID="settings-shop"
        />
        <ListRow
          icon={Tags}
          title="Price breaks"
          onPress={() => navigation.navigate("Prices")}
          testID="settings-prices"
        />
        <ListRow
          icon={LockKeyhole}
          title="PIN and lock"
          detail="Change PIN, lock timeout"
          onPress={() => navigation.navigate("Security")}
          testID="settings-security"
        />
        <View ref={tourTarget("settings-backup")} collapsable={false}>
          <ListRow
            icon={Archive}
            title="Backup"
            detail={
              lastBackupAt
                ? `Last backup: ${day(calendarDate(lastBackupAt))}`
                : "No backup yet. Export or import one"
            }
            onPress={() => navigation.navigate("Backup")}
            testID="settings-backup"
          />
        </View>
      </Section>

      <Section title="Appearance">
        <View style={styles.control}>
          <Segmented
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(value) => change({ appearance: value })}
          />
        </View>
      </Section>

      <Section title="Help">
        <View ref={tourTarget("settings-help")} collapsable={false}>
          <QuickStartRow />
        </View>
        <ListRow
          icon={BookOpen}
          title="Help articles"
          onPress={() => navigation.navigate("Help")}
          testID="settings-help"
        />
        <ListRow icon={Signpost} title="Replay tour" onPress={replayTour} testID="settings-tour" />
        <ListRow
          icon={MessageSquare}
          title="Send feedback"
          detail={queued > 0 ? `${queued} queued` : undefined}
          onPress={() => navigation.navigate("Feedback")}
          testID="settings-feedback"
        />
      </Section>

      <Section title="Privacy">
        <ListRow
          icon={Bug}
          title="Send crash reports"
          detail="Never designs, customers or orders"
          trailing={
            <Toggle
              hideLabel
              label="Send crash reports"
              value={crashReports}
              onChange={(value) => change({ crashReports: value })}
              testID="settings-crash-reports"
            />
          }
        />
        <ListRow
          icon={ShieldCheck}
          title="What stays on this device"
          onPress={() => setExplaining(true)}
          testID="settings-privacy"
        />
        {explaining && <HelpSheet article="privacy" onClose={() => setExplaining(false)} />}
      </Section>

      <Section title="About">
        <OfflineRow />
        <ListRow
          icon={Scale}
          title="Licenses"
          onPress={() => navigation.navigate("Licenses")}
          testID="settings-licenses"
        />
        <ListRow
          icon={Info}
          title="Version"
          trailing={
            <Text color="muted" figures selectable>
              {Constants.expoConfig?.version}
            </Text>
          }
        />
      </Section>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  control: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
