export { AppSettingsScreen as default } from "@/screens/AppSettingsScreen";
