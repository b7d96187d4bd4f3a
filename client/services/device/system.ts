/** Actions that hand over to the operating system or another app. */
export interface System {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
