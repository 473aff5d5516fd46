import type { Device, HapticPattern } from '../../src/platform/device';

export class FakeDevice implements Device {
  regionCode: string | null = 'US';
  hasOpenedAppSettings = false;
  isScreenKeptAwake = false;
  /** The text that is being spoken. */
  spokenText: string | null = null;
  readonly openedUrls: string[] = [];
  readonly playedHaptics: HapticPattern[] = [];

  getRegionCode() {
    return this.regionCode;
  }

  async openAppSettings() {
    this.hasOpenedAppSettings = true;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  playHaptic(pattern: HapticPattern) {
    this.playedHaptics.push(pattern);
  }

  keepScreenAwake() {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  }

  speakText(text: string) {
    this.spokenText = text;
  }

  stopSpeech() {
    this.spokenText = null;
  }
}
