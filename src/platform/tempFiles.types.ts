/** Files that exist only to be handed to another app. */
export interface TempFiles {
  /** Gives the address of a new file with exactly this name. */
  write(name: string, bytes: Uint8Array): Promise<string>;
  /** Removes them all, with the copies that the pickers made. */
  purge(): Promise<void>;
}
