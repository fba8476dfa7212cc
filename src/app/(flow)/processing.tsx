export { ProcessingScreen as default } from "@/screens/ProcessingScreen";
