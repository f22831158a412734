import { buildBreeder, juno } from "@test/breeding-builders";

import { sortPartnerCandidates } from "../partner-candidates";

it("orders by status, species, sex and name, without the animal itself", () => {
  const candidates = [
    { name: "Tub 2", sex: "male", species: "Python regius" },
    { name: "Tub 10", sex: "male" },
    { name: "Unsexed", sex: "unknown" },
    { name: "Female", sex: "female" },
    { name: "Corn", sex: "male", species: "Corn snake" },
    { name: "Away", sex: "male", status: "sold" },
  ].map(buildBreeder);

  expect(sortPartnerCandidates(juno, [juno, ...candidates].reverse())).toEqual(candidates);
});
