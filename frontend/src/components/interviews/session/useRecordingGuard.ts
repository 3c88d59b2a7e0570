import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";

/** While `isRecording`, awaits `saveRecording` before the screen closes. */
export function useRecordingGuard(isRecording: boolean, saveRecording: () => Promise<void>): void {
  const navigation = useNavigation();

  usePreventRemove(isRecording, async ({ data }) => {
    await saveRecording();
    navigation.dispatch(data.action);
  });

  // On iOS 26 a swipe anywhere goes back, including that of a finger drifting on the held button.
  useEffect(() => {
    if (!isRecording) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isRecording]);
}
