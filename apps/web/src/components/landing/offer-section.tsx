import type { Icon } from "@tabler/icons-react";
import type { ReactNode } from "react";

interface OfferSectionProps {
  id: string;
  eyebrow: string;
  title: string;
  benefits: { icon: Icon; title: string; description: string }[];
  /** A decorative example of the product. */
  children: ReactNode;
}

export function OfferSection({ id, eyebrow, title, benefits, children }: OfferSectionProps) {
  return (
    <section
      id={id}
      className="group grid grid-cols-1 items-center gap-x-20 gap-y-10 lg:grid-cols-2"
    >
      <div>
        <p className="eyebrow text-primary">{eyebrow}</p>
        <h2 className="font-display mt-3 text-4xl text-balance sm:text-5xl">{title}</h2>
        <ul className="mt-8 divide-y border-y">
          {benefits.map((benefit) => (
            <li key={benefit.title} className="flex gap-4 py-4.5">
              <benefit.icon aria-hidden stroke={1.5} className="text-muted shrink-0" />
              <div>
                <h3 className="text-base font-semibold">{benefit.title}</h3>
                <p className="text-muted mt-0.5 text-[0.9375rem]">{benefit.description}</p>
              </div>
            </li>
          ))}
        </ul>
      </div>
      <div aria-hidden className="mx-auto w-full max-w-md lg:group-even:order-first">
        {children}
      </div>
    </section>
  );
}
