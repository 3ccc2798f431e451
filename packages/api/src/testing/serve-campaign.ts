// The real server in a process of its own, for the app's tests. It tells its parent what it holds, and ends with it.
import { addTestLayer, inSquare } from "./map-kit";
import { newPhoneBank } from "./phone-bank";
import { startTestServer } from "./test-server";

const [oak, pine] = [inSquare(0), inSquare(1)];
const VOTERS = [
  { firstName: "Ana", party: "Democratic", ...oak },
  { firstName: "Ben", party: "Democratic", ...oak },
  { firstName: "Cy", party: "Republican", ...oak },
  { firstName: "Di", party: "Republican", ...pine },
  { firstName: "Ed", party: "Republican", ...inSquare(2) },
].map((voter, place) => ({
  ...voter,
  lastName: "Example",
  phone: `+1850555011${place}`,
  supportScore: 99 - place,
}));

const server = await startTestServer({ alone: true });
process.on("disconnect", () => void server.stop().then(() => process.exit()));

const { id: bankId, campaign } = await newPhoneBank(
  VOTERS,
  { name: "Tuesday calls" },
  server,
);
await addTestLayer(campaign, [
  { name: "Oak" },
  { name: "Pine" },
  { name: "Elm" },
]);
process.send?.({
  url: server.url,
  adminToken: campaign.admin.token,
  bankId,
  oak,
  pine,
});
