export { ComparisonScreen as default } from "@/screens/ComparisonScreen";
