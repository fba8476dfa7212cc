export { AboutAppScreen as default } from "@/screens/AboutAppScreen";
