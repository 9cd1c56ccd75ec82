import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { FormField } from "@/components/FormField";
import { HelpButton } from "@/components/HelpButton";
import type { ScreenProps } from "@/components/routes";
import { submitter } from "@/components/submitter";
import { useLeaveQuestion } from "@/components/useLeaveQuestion";
import { type Feedback, feedbackFormSchema, type FeedbackResult } from "@/model/feedback";
import { buildConfig } from "@/platform/buildConfig";
import { reportError } from "@/platform/crash";
import { flushOutbox, queueFeedback } from "@/store/outbox";
import { useRows } from "@/store/records";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

const LEAVING = { title: "Send your message?", save: "Send", discard: "Discard message" };
const WHEN = buildConfig.feedbackUrl
  ? "goes out by itself as soon as we can be reached"
  : "waits on this device, because this copy of the app has no feedback address";

export default function FeedbackScreen({ navigation }: ScreenProps<"Feedback">): ReactNode {
  const queued = useRows("outbox") ?? [];
  /** What became of the message last written here. */
  const [result, setResult] = useState<FeedbackResult | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { message: "", email: "" },
  });

  async function send(feedback: Feedback): Promise<void> {
    const id = await queueFeedback(feedback);
    Keyboard.dismiss();
    reset({ message: "", email: feedback.email ?? "" });
    setResult("queued");
    flushOutbox().then((results) => setResult(results.get(id) ?? "queued"), reportError);
  }
  const submit = submitter(handleSubmit, send);
  const hasMessage = Boolean(formState.dirtyFields.message);
  useLeaveQuestion(hasMessage, { isUnsaved: () => hasMessage, save: submit, words: LEAVING });

  return (
    <Screen
      title="Send feedback"
      onBack={navigation.goBack}
      actions={<HelpButton article="feedback" />}
      scroll
      padded
    >
      {queued.length > 0 ? (
        <Notice
          message={`${queued.length === 1 ? "Your message is" : `${queued.length} messages are`} queued. Feedback ${WHEN}.`}
          testID="feedback-status"
        >
          {queued.slice(0, 3).map(({ id, message }) => (
            <Text key={id} variant="caption" color="muted" numberOfLines={1}>
              {message}
            </Text>
          ))}
        </Notice>
      ) : (
        result !== null && (
          // A refusal is passed over in silence, but it is never called sent.
          <Notice
            tone="success"
            message={result === "sent" ? "Sent. Thank you." : "Thank you."}
            testID="feedback-status"
          />
        )
      )}
      <FormField
        control={control}
        name="message"
        label="Message"
        placeholder="A problem, an idea, or a hat you'd like added"
        multiline
        style={styles.message}
        testID="feedback-message"
      />
      <FormField
        control={control}
        name="email"
        label="Email (optional)"
        hint="Only if you would like a reply."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
        testID="feedback-email"
      />
      <View style={styles.send}>
        <Button
          kind="primary"
          label="Send"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
          testID="feedback-send"
        />
        <Text variant="caption" color="muted" centered>
          Only what you type here goes to us. No designs, customers or orders are attached.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 140, maxHeight: 240 }, send: { gap: space.sm } });
