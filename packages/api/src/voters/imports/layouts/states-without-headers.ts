import { names } from "./layout";
import type { Layout } from "./layout";

const FLORIDA =
  names(`County Code, Voter ID, Name Last, Name Suffix, Name First, Name Middle, Records Exemption,
  Residence Address 1, Residence Address 2, Residence City, Residence State, Residence Zip, Mailing Address 1,
  Mailing Address 2, Mailing Address 3, Mailing City, Mailing State, Mailing Zip, Mailing Country, Gender, Race,
  Birth Date, Registration Date, Party Affiliation, Precinct, Precinct Group, Precinct Split, Precinct Suffix,
  Voter Status, Congressional District, House District, Senate District, County Commission District,
  School Board District, Area Code, Daytime Phone, Phone Extension, Email`);

const forty = Array.from({ length: 40 }, (_, at) => at + 1);
const PENNSYLVANIA = [
  ...names(`Voter ID, Title, Last Name, First Name, Middle Name, Suffix, Gender, Date of Birth, Registration Date,
    Status, Status Change Date, Party, House Number, House Suffix, Street Name, Apartment Number, Address Line 2,
    City, State, Zip, Mail Address 1, Mail Address 2, Mail City, Mail State, Mail Zip, Last Vote Date,
    Precinct Code, Precinct Split, Date Last Changed, Legacy ID`),
  ...forty.map((slot) => `District ${slot}`),
  ...forty.flatMap((slot) => [`Election ${slot}`, `Ballot Party ${slot}`]),
  ...names("Home Phone, County, Mail Country"),
];

const NEW_YORK_END = `RCITY, RZIP5, RZIP4, MAILADD1, MAILADD2, MAILADD3, MAILADD4, DOB, GENDER, ENROLLMENT, OTHERPARTY,
  COUNTYCODE, ED, LD, TOWNCITY, WARD, CD, SD, AD, LASTVOTEDDATE, PREVYEARVOTED, PREVCOUNTY, PREVADDRESS, PREVNAME,
  COUNTYVRNUMBER, REGDATE, VRSOURCE, IDREQUIRED, IDMET, STATUS, REASONCODE, INACT_DATE, PURGE_DATE, SBOEID, VoterHistory`;
const newYork = (street: string): string[] =>
  names(
    `LASTNAME, FIRSTNAME, MIDDLENAME, NAMESUFFIX, RADDNUMBER, RHALFCODE, ${street}, ${NEW_YORK_END}`,
  );

export const STATES_WITHOUT_HEADERS: Layout[] = [
  {
    id: "fl",
    name: "Florida",
    signature: "Records Exemption + Residence Address 1",
    headerless: [{ names: FLORIDA, tell: [1, /^[A-Z]{3}$/i] }],
    fields: {
      stateId: "Voter ID",
      protected: "Records Exemption",
    },
    // Florida's IND is the Independent Party, not the lack of one.
    parties: { IND: "Other", INT: "Other", IDP: "Independence" },
    dateOrder: "month_first",
  },
  {
    id: "pa",
    name: "Pennsylvania",
    signature: "Legacy ID + Ballot Party 40",
    headerless: [
      { names: PENNSYLVANIA, tell: [10, /^[AI]$/i] },
      {
        names: [...PENNSYLVANIA, "Registration Method"],
        tell: [10, /^[AI]$/i],
      },
    ],
    fields: { stateId: "Voter ID" },
    districts: {
      federal: "District 8",
      state: "District 6",
      local: "District 2",
    },
    electionMap: /election.?map/i,
    dateOrder: "month_first",
  },
  {
    id: "ny",
    name: "New York",
    signature: "SBOEID + RSTREETNAME",
    headerless: [
      {
        names: newYork(
          "RPREDIRECTION, RSTREETNAME, RPOSTDIRECTION, RAPARTMENTTYPE, RAPARTMENT, RADDRNONSTD",
        ),
        tell: [46, /^NY\d+$/i],
      },
      {
        names: newYork(
          "RAPARTMENT, RPREDIRECTION, RSTREETNAME, RPOSTDIRECTION",
        ),
        tell: [44, /^NY\d+$/i],
      },
    ],
    fields: {
      stateId: "SBOEID",
      address:
        "RADDNUMBER + RHALFCODE + RPREDIRECTION + RSTREETNAME + RPOSTDIRECTION + RADDRNONSTD",
      unit: "RAPARTMENTTYPE + RAPARTMENT",
      countyId: "COUNTYVRNUMBER",
      precinct: "ED",
      county: "COUNTYCODE + TOWNCITY + WARD + AD",
    },
    districts: { state: "AD", local: "LD" },
    removedStatuses: ["P"],
    parties: { IND: "Independence" },
  },
];
