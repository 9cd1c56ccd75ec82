import { parseArgs } from "node:util";

import { readMessages, type ReceivedFeedback } from "./inbox";
import { readOptions } from "./options";

/** A stranger wrote the message, so its control characters must not reach the terminal. */
function printable({ receivedAt, email, message }: ReceivedFeedback): string {
  const lines = message.split(/\r?\n/).map((line) => `    ${line.replace(/\p{Cc}/gu, " ")}`);
  return [`${receivedAt}  ${email ?? "(no email)"}`, ...lines].join("\n");
}

const { values } = parseArgs({ options: { json: { type: "boolean" } } });
const folder = readOptions(process.env).FEEDBACK_DIR;

void readMessages(folder).then((messages) => {
  if (values.json) console.log(JSON.stringify(messages, null, 2));
  else console.log(messages.map(printable).join("\n\n") || `No messages in ${folder}.`);
});
