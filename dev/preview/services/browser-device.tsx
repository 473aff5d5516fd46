import type { Device } from '@kids-stem/mobile/src/platform/device';
import { showDialog } from './show-dialog';

export function createBrowserDevice(): Device {
  return {
    getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,

    async openAppSettings() {
      await showDialog('System settings', () => <p>A phone opens this app’s permissions here.</p>);
    },

    async openUrl(url) {
      await showDialog('Outside link', () => <p>A phone opens {url} here.</p>);
    },

    // A desktop browser has no haptics, and its screen stays on without help.
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,

    speakText(text, onEnd) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.onend = onEnd;
      utterance.onerror = onEnd;
      speechSynthesis.speak(utterance);
    },

    stopSpeech: () => speechSynthesis.cancel(),
  };
}
