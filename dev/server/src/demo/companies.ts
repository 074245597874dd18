import { AccountInput } from "@dailies/api/accounts";
import { updateAccount } from "@dailies/core/accounts/account";
import { saveCompany } from "@dailies/core/companies/company";

import type { Demo } from "./demo";

const COMPANIES = [
  { login: "northlight", name: "Northlight", ownerName: "Jo Hartley" },
  { login: "larkfield", name: "Larkfield Films", ownerName: "Sam Adeyemi" },
  { login: "quayside", name: "Quayside Pictures", ownerName: "Meg Dunmore" },
];

export async function seedCompanies(demo: Demo): Promise<void> {
  for (const [index, { login, name, ownerName }] of COMPANIES.entries()) {
    const account = { role: "production", name: ownerName, phone: `020 7946 010${index}` };
    await updateAccount(await demo.signIn(login), AccountInput.parse(account));
    const billingAddress = `${index + 10} Example Street\nLondon W1F 0AA`;
    await saveCompany(await demo.signIn(login), { name, billingAddress });
  }
}
