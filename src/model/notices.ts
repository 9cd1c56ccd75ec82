/** The licenses of what ships in the app. Most paragraphs repeat, so each package lists its own by index. */
export interface Notices {
  packages: { name: string; license: string; text: number[] }[];
  paragraphs: string[];
}
