import { useLocales } from "expo-localization";
import { type Wording, wordingFor } from "@/lang/wording";
import { selectSettings } from "@/store/slices/preferences";
import { useAppSelector } from "@/store/store";

export function useWording(): Wording {
  return wordingFor(useLocales(), useAppSelector(selectSettings));
}
