import { startOnLoopback } from "../server/loopback";
import { expect, launch, test } from "./app";
import { configure, excuse } from "./services";

test("feedback is queued, and goes out once on reconnecting or at the next start", async ({
  page,
  context,
  strangers,
}) => {
  const server = await startOnLoopback();
  const received = async () => (await server.messages()).map(({ message, email }) => ({ message, email }));
  const status = page.getByTestId("feedback-status");
  async function send(message: string) {
    await page.getByTestId("feedback-message").fill(message);
    await page.getByTestId("feedback-send").click();
  }
  await configure(page, { feedbackUrl: server.url });
  await launch(page);
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("settings-feedback").click();
  await page.getByTestId("feedback-message").waitFor();

  await context.setOffline(true);
  await send("From a field");
  await expect(status).toContainText("queued");
  await context.setOffline(false);
  await expect(status).toContainText("Sent");

  server.line = "slow";
  await page.getByTestId("feedback-email").fill(" pat@example.com ");
  await send("No answer came");
  await expect.poll(received).toHaveLength(2);
  await expect(status).toContainText("queued");

  server.line = "up";
  const retried = page.waitForResponse((response) => response.status() === 201);
  await page.reload();
  await retried;
  await page.getByTestId("tab-settings").click();
  await expect(page.getByTestId("settings-feedback")).toHaveText("Send feedback");
  expect(await received()).toEqual([
    { message: "From a field" },
    { message: "No answer came", email: "pat@example.com" },
  ]);
  server.close();
  excuse(strangers, server.url);
});
