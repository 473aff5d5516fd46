import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { speak, stop } from 'expo-speech';
import { Linking } from 'react-native';
import type { Device } from '../device';

// Slightly below the default rate, for young listeners.
const SPEECH_RATE = 0.9;

export function createNativeDevice(): Device {
  let keepAwakeCount = 0;

  return {
    getRegionCode: () => getLocales()[0].regionCode,
    openAppSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),

    playHaptic(pattern) {
      const playback =
        pattern === 'tap'
          ? impactAsync(ImpactFeedbackStyle.Light)
          : notificationAsync(NotificationFeedbackType.Success);
      playback.catch(console.warn);
    },

    keepScreenAwake() {
      // The screen stays awake while any tag is active, so each caller gets its own.
      keepAwakeCount += 1;
      const tag = `keep-awake-${keepAwakeCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
      };
    },

    speakText(text, onEnd) {
      speak(text, {
        language: 'en',
        rate: SPEECH_RATE,
        // On iOS, silent mode mutes the app's default audio session.
        useApplicationAudioSession: false,
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      });
    },

    stopSpeech() {
      stop().catch(console.warn);
    },
  };
}
