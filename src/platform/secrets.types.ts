/** The one secret that the app keeps: the PIN's salted hash and what goes with it. */
export interface Secrets {
  /** Null only when the item is confirmed absent. A keystore that fails to answer rejects. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
