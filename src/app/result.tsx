export { JobResultScreen as default } from "@/screens/JobResultScreen";
