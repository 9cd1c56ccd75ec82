import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { ProductionFiles } from "@/components/ProductionFiles";
import { formatCount } from "@/components/shopWords";
import { useMoney } from "@/components/useMoney";
import { onOrderedHats } from "@/documents/onOrderedHats";
import { designKey, designTitle, patchesToMake, type OrderDesign, type OrderDesigns } from "@/model/approval";
import { calendarDate } from "@/model/calendarDate";
import type { Mockup } from "@/model/mockup";
import { isOpen } from "@/model/status";
import { changesText } from "@/model/versions";
import { recoverMockup } from "@/store/mockups";
import { readOrderDesigns } from "@/store/orderDesigns";
import { adoptLatestDesign } from "@/store/orders";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

import { LinePicture } from "./LinePicture";
import { Part } from "./Part";
import type { OrderEditor } from "./useOrderEditor";

interface Props {
  editor: OrderEditor;
  designs: OrderDesigns;
}

function Version({ caption, mockup }: { caption: string; mockup: Mockup }): ReactNode {
  return (
    <View style={styles.version}>
      <LinePicture mockup={mockup} blank={null} size={116} />
      <Text variant="caption">
        {caption}, version {mockup.version}
      </Text>
    </View>
  );
}

function DesignNotice({ editor, design }: { editor: OrderEditor; design: OrderDesign }): ReactNode {
  const { busy, run } = useTask();
  const { order, save } = editor;
  const { mockup, revised, approvedAt } = design;
  if (!order || (!revised && (approvedAt || !order.approvedAt))) return null;

  const title = `“${designTitle(mockup)}”`;
  const message = revised
    ? `${title} has changed since it was approved. This order still uses the approved design.`
    : `${title} is not approved yet.`;
  const approval = revised ? "Approve again" : "Approve it";
  async function adopt(): Promise<void> {
    const changed = await save((id) => adoptLatestDesign(id, (revised ?? mockup).id));
    if (changed) toast(changed.approvedAt ? "Design approved" : "Using the latest design");
  }
  return (
    <Notice tone={isOpen(order.status) ? "warning" : "info"} message={message} testID="design-changed">
      {isOpen(order.status) && (
        <>
          {revised && (
            <>
              <View style={styles.row}>
                <Version caption="Approved" mockup={mockup} />
                <Version caption="Latest" mockup={revised} />
              </View>
              <Text variant="caption">{changesText(mockup, revised)}</Text>
            </>
          )}
          <Button
            label={order.approvedAt ? approval : "Use the latest design"}
            busy={busy}
            onPress={() => run(adopt)}
            testID="approve-again"
          />
        </>
      )}
    </Notice>
  );
}

/** Flags each design that is not the one the customer approved. */
export function DesignNotices({ editor, designs }: Props): ReactNode {
  return [...designs.values()].map((design) => (
    <DesignNotice key={design.key} editor={editor} design={design} />
  ));
}

export function DesignCards({ editor, designs }: Props): ReactNode {
  const { day } = useMoney();
  const { run } = useTask();
  const [making, setMaking] = useState<{ design: OrderDesign; quantity: number } | null>(null);
  if (designs.size === 0 || !editor.order) return null;

  // Saving can change a line's links, so the design is looked up again through its line.
  async function openFiles(key: string): Promise<void> {
    const index = editor.form.getValues("lines").findIndex((line) => designKey(line) === key);
    const order = await editor.save();
    const [design] = (await readOrderDesigns(order?.lines.slice(index, index + 1) ?? [])).values();
    if (!order || !design) return;
    const mockup = onOrderedHats(design, order.lines);
    setMaking({ design: { ...design, mockup }, quantity: patchesToMake(order.lines, design.key) });
  }

  async function recover(key: string): Promise<void> {
    if (!(await editor.save())) return;
    await recoverMockup(key);
    toast("The design is in Saved again");
  }

  const isOrphan = ({ key }: OrderDesign): boolean =>
    editor.order?.lines.some((line) => line.approvedDesignId === key && line.mockupId === null) ?? false;
  const standing = ({ mockup, approvedAt }: OrderDesign): string =>
    `Version ${mockup.version}, ${approvedAt ? `approved ${day(calendarDate(approvedAt))}` : "not approved yet"}`;

  return (
    <Part title="Designs" action={<HelpButton article="approval" />}>
      {[...designs.values()].map((design) => (
        <View key={design.key} style={styles.row} testID="order-design">
          <LinePicture mockup={design.mockup} blank={null} size={96} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {designTitle(design.mockup)}
            </Text>
            <Text variant="caption" color={design.approvedAt ? "success" : "muted"}>
              {standing(design)}
            </Text>
            <Button
              icon={Scissors}
              label="Production files"
              onPress={() => run(() => openFiles(design.key))}
              style={styles.files}
              testID="order-production"
            />
            {isOrphan(design) && (
              <>
                <Text variant="caption" color="muted" style={styles.files}>
                  Its mockup was deleted. To change the design, bring it back.
                </Text>
                <Button
                  kind="plain"
                  label="Copy to Saved"
                  onPress={() => run(() => recover(design.key))}
                  style={styles.link}
                  testID="order-recover"
                />
              </>
            )}
          </View>
        </View>
      ))}
      {making && (
        <Sheet
          visible
          title="Production files"
          actions={<HelpButton article="production" />}
          onClose={() => setMaking(null)}
        >
          <Notice
            tone={making.design.approvedAt ? "success" : "warning"}
            message={`${standing(making.design)}. ${formatCount(making.quantity)} to make.`}
            testID="production-design"
          />
          <ProductionFiles mockup={making.design.mockup} quantity={making.quantity} />
        </Sheet>
      )}
    </Part>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  version: { gap: space.xs },
  words: { flex: 1 },
  link: { alignSelf: "flex-start", marginLeft: -space.sm },
  files: { alignSelf: "flex-start", marginTop: space.md },
});
