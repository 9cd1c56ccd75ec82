/** `**Save**` in any of these texts names a control, exactly as the app labels it. */
export interface Passage {
  heading?: string;
  /** Numbered, and shown before the paragraphs. */
  steps?: readonly string[];
  paragraphs?: readonly string[];
}

export interface Article<Id extends string = string> {
  id: Id;
  title: string;
  summary: string;
  /** Other words that a shop might search by. */
  keywords: string;
  passages: readonly Passage[];
}
