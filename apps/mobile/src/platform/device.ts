export type HapticPattern = 'tap' | 'success';

export interface Device {
  /** Returns the ISO 3166 code of the device's region, or null when it has none. */
  getRegionCode(): string | null;
  openAppSettings(): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  playHaptic(pattern: HapticPattern): void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  /** Calls `onEnd` when the speech finishes, fails or is stopped. */
  speakText(text: string, onEnd: () => void): void;
  stopSpeech(): void;
}
