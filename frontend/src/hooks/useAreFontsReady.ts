import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import { fontFamilies } from "@/constants/theme";

/** Returns true once loading has ended. After a load error, text renders in the system font. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.heading]: Nunito_600SemiBold,
    [fontFamilies.headingBold]: Nunito_700Bold,
    [fontFamilies.body]: Inter_400Regular,
    [fontFamilies.bodyMedium]: Inter_500Medium,
    [fontFamilies.bodySemiBold]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
