export { OptionsScreen as default } from "@/screens/OptionsScreen";
