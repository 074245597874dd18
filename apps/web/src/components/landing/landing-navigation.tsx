import { ButtonAnchor, ButtonLink } from "@/components/ui/button";

export function LandingNavigation() {
  return (
    <nav aria-label="Main" className="ml-auto flex gap-1">
      <ButtonAnchor
        href="#productions"
        variant="ghost"
        size="sm"
        className="font-normal max-sm:hidden"
      >
        For productions
      </ButtonAnchor>
      <ButtonAnchor href="#crew" variant="ghost" size="sm" className="font-normal max-sm:hidden">
        For crew
      </ButtonAnchor>
      <ButtonLink to="/sign-in" size="sm" className="ml-2">
        Sign in
      </ButtonLink>
    </nav>
  );
}
