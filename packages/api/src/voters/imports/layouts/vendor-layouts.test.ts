import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import {
  importVoterFile,
  newCampaign,
  uploadVoterFile,
  votersOf,
  workbook,
} from "../../../testing";

async function imported(...files: (string | Uint8Array)[]) {
  const campaign = await newCampaign();
  for (const file of files) await importVoterFile(campaign.admin, file);
  return votersOf(campaign);
}

it("reads the District of Columbia's workbook, which has no ids, twice without twins", async () => {
  const file = workbook([
    [
      "LASTNAME",
      "FIRSTNAME",
      "STATUS",
      "PARTY",
      "RES_HOUSE",
      "RES_FRAC",
      "RES_APT",
      "RES STREET",
      "RES_ZIP",
      "PRECINCT",
      "WARD",
      "060220-P",
      "110618-G",
      "112016-G",
      "112014-G",
    ],
    [
      "MOCKWELL",
      "ADA",
      "A",
      "NO PARTY",
      1200,
      "",
      "#3",
      "K ST NW",
      20005,
      17,
      2,
      "V",
      "Y",
      "E",
      "A",
    ],
  ]);
  expect(await imported(file, zipSync({ "dc.xlsx": file }))).toMatchObject([
    {
      externalId: null,
      address: "1200 K St NW",
      unit: "#3",
      birthYear: null,
      party: "Unaffiliated",
      district: "2",
      voteHistoryCount: 2,
    },
  ]);
});

describe("a vendor's export", () => {
  it("reads VAN's zipped UTF-16, taking the home address and keeping a second phone as a spare", async () => {
    const text =
      "\uFEFFVoter File VANID\tmAddress\tmZip5\tAddress\tZip5\tLastName\tFirstName\tAge\tPreferred Phone\tCell Phone\tHome Phone\tGeneral24\tPrimary24\r\n9000001\tPO Box 12\t43004\t118 Sample St Apt 2\t43004\tPeñalver\tMarisol\t41\t6145550142\t6145550142\t6145550143\tY\tY";
    expect(
      await imported(zipSync({ "export.xls": Buffer.from(text, "utf16le") })),
    ).toMatchObject([
      {
        idKind: "van_my_voters",
        lastName: "Peñalver",
        address: "118 Sample St",
        unit: "Apt 2",
        birthYear: new Date().getUTCFullYear() - 41,
        phone: "+16145550142",
        sparePhones: ["+16145550143"],
        voteHistoryCount: 1,
      },
    ]);
  });

  it("never proposes a mailing address as the door, even when it is the only one", async () => {
    const { admin } = await newCampaign();
    const review = await uploadVoterFile(
      admin,
      "VANID,mAddress,mCity,mZip5,LastName,FirstName\n1,12 Oak St,Milton,32570,Mockwell,Ada",
    );
    expect(review.mapping.address).toBeUndefined();
    expect(review.warnings).toEqual([
      expect.stringContaining("mailing address"),
    ]);
  });

  it("reads L2 and its wide history file", async () => {
    expect(
      await imported(
        "LALVOTERID\tVoters_FirstName\tVoters_LastName\tVoters_BirthDate\tParties_Description\tVoterTelephones_FullPhone\tResidence_Addresses_AddressLine\tResidence_Addresses_Zip\tResidence_Addresses_Latitude\tResidence_Addresses_Longitude\tMailing_Addresses_AddressLine\nLALFL1\tAda\tMockwell\t03/04/1980\tNon-Partisan\t(850) 555-0101\t12 Oak St\t32570\t30.63\t-87.04\tPO Box 1",
        "LALVOTERID\tGeneral_2020_11_03\tPrimary_2020_03_03\tGeneral_2018_11_06\nLALFL1\tY\tY\t",
      ),
    ).toMatchObject([
      {
        dob: "1980-03-04",
        party: "Unaffiliated",
        lat: 30.63,
        placement: "file",
        voteHistoryCount: 1,
      },
    ]);
  });

  it("reads TargetSmart", async () => {
    expect(
      await imported(
        "vb.voterbase_id,vb.tsmart_first_name,vb.tsmart_last_name,vb.voterbase_dob,vb.vf_party,vb.vf_reg_address_1,vb.vf_reg_zip,vb.voterbase_phone_wireless,vb.vf_g2020,vb.vf_g2022,vb.vf_pp2020,vb.vf_m2021\nFL-1,ADA,MOCKWELL,19800304,Democrat,12 OAK ST,32570,8505550101,Y,A,Y,Y",
      ),
    ).toMatchObject([
      {
        externalId: "FL-1",
        dob: "1980-03-04",
        party: "Democratic",
        phone: "+18505550101",
        voteHistoryCount: 2,
      },
    ]);
  });

  it("reads NationBuilder, where support level 1 is the strongest", async () => {
    expect(
      await imported(
        'nationbuilder_id,first_name,last_name,born_at,sex,phone_number,tag_list,primary_zip,primary_address1,mailing_street_name,support_level,is_deceased\n5,Ada,Mockwell,1980-03-04,O,8505550101,"a,b",32570,12 Oak St,Elm,1,false\n6,Pat,Gonewood,1930-01-02,M,,,32570,14 Oak St,,5,true',
      ),
    ).toMatchObject([
      { gender: "Nonbinary", address: "12 Oak St", supportScore: 100 },
    ]);
  });
});
