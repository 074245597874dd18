import type { Account, Company } from "@dailies/api/types.gen";

export function canEditCompany(account: Account, company: Company): boolean {
  return company.ownerUserId === account.id;
}

export function canManageBlocks({ isSetupComplete, isSuspended }: Account): boolean {
  return isSetupComplete && !isSuspended;
}

export function canEditDetails({ isSuspended }: Account): boolean {
  return !isSuspended;
}

export function canViewJobs({ isSuspended }: Account): boolean {
  return !isSuspended;
}
