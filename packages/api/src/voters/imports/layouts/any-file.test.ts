import { expect, test } from "vitest";

import { personReader } from "../rows/person-reader";
import { planRows } from "../rows/row-plan";
import { proposeMapping } from "./propose-mapping";

function read(...lines: string[]) {
  const [columns, ...sample] = lines.map((line) => line.split(","));
  const mapping = proposeMapping(columns, undefined, "state", sample);
  const outline = { columns, electionColumns: {} };
  const plan = planRows({ outline, mapping, choices: {} }, new Date(2026, 5));
  return { mapping, ...personReader(plan)(sample[0]) };
}

test.each([
  [
    "text_name_first,text_name_last,text_registrant_id,text_res_address_nbr,cde_street_dir_prefix,text_street_name,cde_street_type,cde_res_unit_type,text_res_unit_nbr,text_res_zip5,text_res_physical_address,text_phone_area_code,text_phone_exchange,text_phone_last_four",
    "ADA,TESTA,9001,412,N,MOCKWELL,ST,APT,2,32570,BY THE MILL,850,555,111",
  ],
  [
    "id_voter,nm_last,nm_first,ad_num,ad_str1,ad_unit,ad_zip5,mail_num,mail_str1,mail_zip5,tel",
    "9001,TESTA,ADA,412,N MOCKWELL ST,APT 2,32570,9,ELM ST,32571,8505550111",
  ],
  [
    "REGN_NUM,FORMERLASTNAME,LASTNAME,FIRSTNAME,STREETNAME,STREETTYPECODENAME,DIRECTION,HOUSENO,APT_NUM,ZIP_CODE_1,ZIP_CODE_2,WORKPHONE,CELL",
    "9001,BYGONE,TESTA,ADA,MOCKWELL,ST,N,412,APT 2,32570,32571,8505550199,8505550111",
  ],
  [
    "Voter #,First,Last,House #,Compass,Street,Kind,Apt #,Postal Code,Phone #",
    "9001,Ada,Testa,412,N,Mockwell,St,Apt 2,32570,850-555-0111",
  ],
  [
    "lVoterUniqueID,szStateVoterID,szNameLast,szNameFirst,sSitusZip,sHouseNum,sUnitNum,szStreetName,sStreetSuffix,sPreDir,szMailAddress1,szPhone",
    "77,9001,TESTA,ADA,32570,412,APT 2,MOCKWELL,ST,N,9 ELM ST,8505550111",
  ],
  [
    "VUIDNO,LSTNAM,FSTNAM,BLKNUM,STRDIR,STRNAM,STRTYP,UNITYP,UNITNO,RSCITY,RZIPCD,PHONE",
    "9001,TESTA,ADA,412,N,MOCKWELL,ST,APT,2,MILTON,32570,8505550111",
  ],
  [
    "ASCENSION #,Personal_LastName,Personal_FirstName,ResidenceAddress,ResidenceAddress2,ResidenceCityStateZip,Personal_Phone",
    "9001,TESTA,ADA,412 N MOCKWELL ST,APT 2,MILTON FL 32570,8505550111",
  ],
  [
    "VUID,Name,Residence,Unit,Phone",
    "9001,ADA Q TESTA,412 N MOCKWELL ST APT 2 MILTON FL 32570-1234,2,8505550111",
  ],
])("a layout that has no table is read by its words: %s", (header, row) => {
  expect(read(header, row)).toMatchObject({
    ids: { stateId: "9001" },
    firstName: "Ada",
    lastName: "Testa",
    home: { address: "412 N Mockwell St", unit: "Apt 2", zip: "32570" },
  });
  expect(read(header, row).phones[0]).toBe("+18505550111");
});

test("cells show what an unknown header holds, but never make a door of a polling place or a mailbox", () => {
  const rows = ["F,DEM", "M,REP", "F,NPA"].map(
    (rest, at) =>
      `7700${at},Ada,Testa,1 Civic Ave,9 Elm St,41${at} Mockwell St,32570,198${at},850555011${at},${rest}`,
  );
  expect(
    read(
      "qx_voter_key,qx_firstname,qx_lastname,Poll Addr,Mail To,Dwelling,Postal Area,qx_birth,qx_phone,qx_sex,PolitalAff",
      ...rows,
    ).mapping,
  ).toEqual({
    externalId: ["qx_voter_key"],
    firstName: ["qx_firstname"],
    lastName: ["qx_lastname"],
    address: ["Dwelling"],
    zip: ["Postal Area"],
    dob: ["qx_birth"],
    phone: ["qx_phone"],
    gender: ["qx_sex"],
    party: ["PolitalAff"],
  });
});

test("a suffix that follows the house number is part of it, and a day alone is no birth date", () => {
  expect(
    read(
      "First,Last,Street Number,Street Suffix,Street Name,City/Town Name,BirthYear,BirthMonth,BirthDay",
      "Ada,Testa,412,1/2,Mockwell St,Milton,1980,3,24",
    ),
  ).toMatchObject({
    home: { address: "412 1/2 Mockwell St", city: "Milton" },
    birth: { birthYear: 1980 },
  });
});

test("each id goes to its source, and neither a county's own number nor a row's is an id", () => {
  expect(
    read("ID,VANID,StateFileID,CountyFileID,DWID,County ID", "1,22,33,44,55,92")
      .ids,
  ).toEqual({
    otherId: null,
    vanId: "22",
    stateId: "33",
    countyId: "44",
    vendorId: "55",
  });
  expect(read("Voter ID,County ID,Phone", "9001,92,").ids).toMatchObject({
    otherId: "9001",
    countyId: null,
  });
});

test.each([
  ["First,Last,Suffix", "John,Testa,JR."],
  ["First,Last", "JOHN,TESTA JR"],
  ["First,Last", "John Jr.,Testa"],
  ["Name", "John Q Testa Jr"],
])("a suffix is parted from the name in %s: %s", (header, row) => {
  expect(read(header, row)).toMatchObject({
    firstName: "John",
    lastName: "Testa",
    plain: { suffix: "Jr" },
  });
});

test.each([
  [
    "es",
    ["Spanish", "ESPAÑOL", "spa", "es", "es-MX", "es_US", "Spanish/English"],
  ],
  ["zh", ["Chinese (Mandarin)", "中文", "CHI", "zh-Hant"]],
  ["tl", ["Tagalog", "Filipino", "tl"]],
  ["ht", ["Haitian Creole", "Creole"]],
  [null, ["No preference", "Other", "NA", "Y"]],
])("the language %s is read from words and tags", (tag, cells) => {
  for (const cell of cells)
    expect(read("Language", cell).plain.language, cell).toBe(tag);
});

test.each([
  ["1 (Mockton, 3)", "3,1", "4,1"],
  ["1 (Mockton, 3)", "3,1", "3,2"],
  ["1", "3,1", "4,2"],
  ["301", "3,301", "4,301"],
])(
  "the precinct is %s where wards and precincts are %s and %s",
  (precinct, ...rows) => {
    const { plain } = read(
      "First,Last,Address,City,Municipality,Ward,Precinct",
      ...rows.map((row) => `Ada,Testa,12 Oak St,Milton,Mockton,${row}`),
    );
    expect(plain.precinct).toBe(precinct);
  },
);
