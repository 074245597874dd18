import { Screen } from "@/components/ui/screen";

export default function BookingsScreen() {
  return <Screen title="Bookings" />;
}
