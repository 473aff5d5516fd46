import { useIsFocused } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { IconButton } from '../../ui/icon-button';

/** Speaks `text` until it ends, the user stops it, or the screen is left. */
export function ReadAloudButton({ text }: { text: string }): ReactElement {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const [isSpeaking, setIsSpeaking] = useState(false);
  if (isSpeaking && !isFocused) setIsSpeaking(false);

  useEffect(() => {
    if (!isSpeaking) return;
    device.speakText(text, () => setIsSpeaking(false));
    return () => device.stopSpeech();
  }, [device, isSpeaking, text]);

  if (isSpeaking)
    return (
      <IconButton
        icon={Square}
        label="Stop reading"
        variant="primary"
        onPress={() => setIsSpeaking(false)}
      />
    );
  return <IconButton icon={Volume2} label="Read aloud" onPress={() => setIsSpeaking(true)} />;
}
