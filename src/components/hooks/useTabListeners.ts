import { tabPressed } from "@/store/slices/activity";
import { useAppDispatch } from "@/store/store";

export function useTabListeners(): { tabPress(): void } {
  const dispatch = useAppDispatch();
  return { tabPress: () => void dispatch(tabPressed()) };
}
