import { Card } from "@/components/ui/card";
import { PriceLines } from "@/components/ui/price-lines";
import { Section } from "@/components/ui/section";
import type { PriceTable } from "@dailies/client/payments/price-lines";

export function PriceSection({ table }: { table: PriceTable }) {
  return (
    <Section title="Price">
      <Card>
        <PriceLines {...table} size="lg" />
      </Card>
    </Section>
  );
}
