import { describe, expect, it } from "vitest";

import { importVoterFile, newCampaign, votersOf } from "../../../testing";

async function imported(...files: string[]) {
  const campaign = await newCampaign();
  const reports = [];
  for (const file of files)
    reports.push(await importVoterFile(campaign.admin, file));
  expect(reports.flatMap(({ rejected }) => rejected)).toEqual([]);
  return { voters: await votersOf(campaign), tally: reports.at(-1)!.tally };
}

describe("a state file with a header", () => {
  it("reads North Carolina, leaves out removed and confidential records, and joins its history", async () => {
    const { voters } = await imported(
      `county_id,county_desc,voter_reg_num,ncid,last_name,first_name,status_cd,res_street_address,res_city_desc,state_cd,zip_code,mail_addr1,full_phone_number,confidential_ind,registr_dt,party_cd,gender_code,birth_year,age_at_year_end,precinct_abbrv,cong_dist_abbrv,county_commiss_abbrv
92,WAKE,01,AA1,MOCKWELL,JO ELLEN,A,12  OAK ST   #4B,RALEIGH,NC,27601,PO BOX 9,9195550101,N,##/##/####,UNA,F,1980,46,01-01,2,5
32,DURHAM,01,BB2,FAUXDALE,SAM,I,9 ELM RD #RD,DURHAM,NC,27701,,,N,01/02/2003,DEM,U,1990,36,01-01,4,1
92,WAKE,03,AA3,GONEWOOD,PAT,R,REMOVED,,,,,,N,01/02/2003,REP,M,1950,76,,,
92,WAKE,04,AA4,HIDDEN,LEE,A,CONFIDENTIAL,,,,,,Y,01/02/2003,REP,M,1950,76,,,`.replaceAll(
        ",",
        "\t",
      ),
      `county_id,voter_reg_num,election_lbl,election_desc,voting_method,ncid
92,01,11/05/2024,11/05/2024 GENERAL,IN-PERSON,AA1
92,01,03/05/2024,03/05/2024 PRIMARY,IN-PERSON,AA1
92,01,11/08/2022,11/08/2022 GENERAL,ABSENTEE BY MAIL,AA1`,
    );
    expect(voters).toMatchObject([
      {
        externalId: "AA1",
        firstName: "Jo Ellen",
        address: "12 Oak St",
        unit: "#4B",
        dob: null,
        birthYear: 1980,
        party: "Unaffiliated",
        phone: "+19195550101",
        precinct: "01-01 (Wake)",
        district: "5",
        voteHistoryCount: 2,
        timeZone: "America/New_York",
      },
      {
        address: "9 Elm Rd",
        unit: null,
        gender: null,
        precinct: "01-01 (Durham)",
        voteHistoryCount: null,
      },
    ]);
  });

  it("reads Ohio, counting the last four generals from a column for each election", async () => {
    const { voters } = await imported(
      `SOS_VOTERID,COUNTY_NUMBER,LAST_NAME,FIRST_NAME,DATE_OF_BIRTH,VOTER_STATUS,PARTY_AFFILIATION,RESIDENTIAL_ADDRESS1,RESIDENTIAL_SECONDARY_ADDR,RESIDENTIAL_CITY,RESIDENTIAL_ZIP,MAILING_ADDRESS1,CITY,PRECINCT_NAME,PRECINCT_CODE,GENERAL-11/08/2016,GENERAL-11/06/2018,GENERAL-11/03/2020,GENERAL-11/08/2022,PRIMARY-03/19/2024,GENERAL-11/05/2024
OH0000000001,25,MOCKWELL,ADA,1980-03-04,ACTIVE,D,12 OAK ST,APT 2,BLACKLICK,43004,PO BOX 1,COLUMBUS CITY,COLS 1-A,25-AAB,X,X,,X,D,X
OH0000000002,25,FAUXDALE,SAM,1990-01-02,CONFIRMATION,,14 OAK ST,,BLACKLICK,43004,,COLUMBUS CITY,COLS 1-A,25-AAB,,,,,,`,
    );
    expect(voters).toMatchObject([
      {
        dob: "1980-03-04",
        party: "Democratic",
        unit: "Apt 2",
        city: "Blacklick",
        voteHistoryCount: 3,
      },
      { party: "Unaffiliated", voteHistoryCount: 0 },
    ]);
  });

  it("reads Michigan, whose EXTENSION is the unit, and a history file with one cell too many", async () => {
    const { voters } = await imported(
      `LAST_NAME,FIRST_NAME,YEAR_OF_BIRTH,GENDER,STREET_NUMBER_PREFIX,STREET_NUMBER,STREET_NUMBER_SUFFIX,DIRECTION_PREFIX,STREET_NAME,STREET_TYPE,DIRECTION_SUFFIX,EXTENSION,CITY,STATE,ZIP_CODE,MAILING_ADDRESS_LINE_ONE,VOTER_IDENTIFICATION_NUMBER,COUNTY_NAME,JURISDICTION_NAME,PRECINCT,WARD,VOTER_STATUS_TYPE_CODE
MOCKWELL,ADA,1980,F,,412,1/2,N,ELM,ST,,LOT 7,LANSING,MI,48906,,101,INGHAM,LANSING,004,1,V
GONEWOOD,PAT,1950,M,,9,,,ELM,ST,,,LANSING,MI,48906,,102,INGHAM,LANSING,004,1,C`,
      "VOTER_IDENTIFICATION_NUMBER,COUNTY_CODE,ELECTION_DATE,IS_ABSENTEE_VOTER\n101,33,2024-11-05,N,N\n101,33,2024-08-06,Y,N",
    );
    expect(voters).toMatchObject([
      {
        address: "412 1/2 N Elm St",
        unit: "Lot 7",
        phone: null,
        precinct: "004 (Ingham, Lansing, 1)",
        voteHistoryCount: 1,
      },
    ]);
  });

  it("reads Washington's address parts in reading order, and its history without a header", async () => {
    const { voters } = await imported(
      `StateVoterID|FName|LName|Birthyear|Gender|RegStNum|RegStFrac|RegStName|RegStType|RegUnitType|RegStPreDirection|RegStPostDirection|RegStUnitNum|RegCity|RegState|RegZipCode|CountyCode|PrecinctCode|Mail1|StatusCode
WA0000001|ADA|MOCKWELL|1980|F|120||45TH|ST|APT|N|NE|3|SEATTLE|WA|98105|KI|1402||A-DUP`,
      "9001|KI|KI|WA0000001|11/05/2024\n9002|KI|KI|WA0000001|11/03/2020",
    );
    expect(voters).toMatchObject([
      {
        address: "120 N 45th St NE",
        unit: "Apt 3",
        birthYear: 1980,
        voteHistoryCount: 2,
        timeZone: "America/Los_Angeles",
      },
    ]);
  });

  it("reads Colorado and its history", async () => {
    const { voters } = await imported(
      `\uFEFFVOTER_ID,COUNTY_CODE,COUNTY,LAST_NAME,FIRST_NAME,VOTER_NAME,ADDRESS_LIBRARY_ID,HOUSE_NUM,HOUSE_SUFFIX,PRE_DIR,STREET_NAME,STREET_TYPE,POST_DIR,UNIT_TYPE,UNIT_NUM,ADDRESS_NON_STD,RESIDENTIAL_ADDRESS,RESIDENTIAL_CITY,RESIDENTIAL_ZIP_CODE,STATUS,BIRTH_YEAR,GENDER,PRECINCT,PARTY,PHONE_NUM,MAIL_ADDR1
7,16,Denver,MOCKWELL,ADA,"MOCKWELL, ADA",55,12,,E,OAK,AVE,,UNIT,5,,12 E OAK AVE UNIT 5,DENVER,80203,Inactive,1980,Female,1310216801,UAF,303-555-0101,`,
      "VOTER_ID,ELECTION_TYPE,ELECTION_DATE,ELECTION_DESCRIPTION,VOTING_METHOD,PARTY,COUNTY_NAME\n7,General,11/05/2024,2024 General,Mail,,Denver\n7,Coordinated,06/07/2023,2023 Coordinated,Mail,,Denver",
    );
    expect(voters).toMatchObject([
      {
        address: "12 E Oak Ave",
        unit: "Unit 5",
        gender: "Female",
        party: "Unaffiliated",
        phone: "+13035550101",
        voteHistoryCount: 1,
      },
    ]);
  });

  it("reads Georgia without doubling a street's type, and adds up history that comes an election at a time", async () => {
    const history =
      "County Name,Voter Registration Number,Election Date,Election Type,Party,Ballot Style\n";
    const { voters } = await imported(
      `County,Voter Registration Number,Status,Last Name,First Name,Birth Year,Residence Street Number,Residence Pre Direction,Residence Street Name,Residence Street Type,Residence Post Direction,Residence Apt Unit Number,Residence City,Residence Zipcode,County Precinct,Last Party Voted,Mailing Street Name
FULTON,00012345,ACTIVE,MOCKWELL,ADA,1980,12,N,N PEACH ST,ST,NW,,ATLANTA,30308,02A,DEMOCRAT,`,
      `${history}FULTON,12345,11/08/2022,GENERAL,,REGULAR`,
      `${history}FULTON,12345,11/05/2024,GENERAL,,REGULAR`,
    );
    expect(voters).toMatchObject([
      {
        externalId: "00012345",
        address: "12 N Peach St NW",
        party: null,
        voteHistoryCount: 2,
      },
    ]);
  });
});
