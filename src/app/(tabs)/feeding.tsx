export { FeedingScreen as default } from "@/components/feeding/feeding-screen";
