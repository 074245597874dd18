import { AboutLinks } from "@/components/legal/about-links";

export function LandingFooter() {
  return (
    <footer className="border-t">
      <div className="page-column text-muted flex flex-wrap items-center justify-between gap-x-8 gap-y-2 py-7 text-[0.8125rem]">
        <p>The people, jobs and rates on this page are examples.</p>
        <AboutLinks />
      </div>
    </footer>
  );
}
