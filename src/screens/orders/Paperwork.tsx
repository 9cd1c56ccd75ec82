import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { useMoney } from "@/components/useMoney";
import type { Paperwork as Content } from "@/documents/paperwork";
import { calendarDate } from "@/model/calendarDate";
import { fileName } from "@/model/fileName";
import { nowIso } from "@/platform/ids";
import { readOrderDesigns } from "@/store/orderDesigns";
import { getSettings } from "@/store/settings";
import { readShopLogo } from "@/store/shopLogo";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { makeStyles, useColors } from "@/ui/theme";
import { radius } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { Part } from "./Part";
import { shareWhileUnlocked } from "./shareWhileUnlocked";
import type { OrderEditor } from "./useOrderEditor";

const PAPERS = [
  { title: "Quote", icon: FileText, detail: "Pictures, prices and a line to sign", testID: "order-quote" },
  { title: "Invoice", icon: ReceiptText, detail: "With payments and the balance", testID: "order-invoice" },
  {
    title: "Job ticket",
    icon: ClipboardList,
    detail: "Blanks to buy and the design to make",
    testID: "order-ticket",
  },
] as const;

type Title = (typeof PAPERS)[number]["title"];

async function write(title: Title, content: Content): Promise<Uint8Array> {
  return title === "Job ticket"
    ? (await import("@/documents/jobTicket")).jobTicket(content)
    : (await import("@/documents/invoice")).invoice(title, content);
}

/** The order's PDFs. Each saves the order first, so that paper never says what the app does not. */
export function Paperwork({ editor }: { editor: OrderEditor }): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const money = useMoney();
  const { busy, run } = useTask();
  const [making, setMaking] = useState<{ title: Title; fraction: number }>();

  async function send(title: Title): Promise<void> {
    const onProgress = (fraction: number): void => setMaking({ title, fraction });
    onProgress(0);
    const order = await editor.save();
    if (!order) return;
    const shop = getSettings();
    const logo = await readShopLogo(shop.shopLogoUri);
    const designs = await readOrderDesigns(order.lines);
    const bytes = await write(title, {
      order,
      designs,
      shop,
      logo,
      money,
      today: calendarDate(nowIso()),
      onProgress,
    });
    const name = fileName([order.customerName, `${title} ${order.number}`], "pdf");
    await shareWhileUnlocked({ name, bytes, mimeType: "application/pdf" });
  }

  return (
    <Part title="Paperwork" action={<HelpButton article="paperwork" />}>
      <View style={styles.rows}>
        {PAPERS.map((paper) => {
          const fraction = busy && making?.title === paper.title ? making.fraction : null;
          return (
            <ListRow
              key={paper.title}
              {...paper}
              detail={fraction === null ? paper.detail : `Making the PDF, ${Math.round(fraction * 100)}%`}
              trailing={
                fraction === null ? (
                  <Icon glyph={Share} color="muted" size={18} />
                ) : (
                  <ActivityIndicator color={accent} aria-hidden />
                )
              }
              onPress={() => run(() => send(paper.title))}
            />
          );
        })}
      </View>
    </Part>
  );
}

const useStyles = makeStyles((colors) => ({
  rows: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
}));
