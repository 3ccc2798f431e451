import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";

import { DESKTOP, expect, test } from "../support";
import { choose, phoneBank, press, watchDialer } from "../support/caller";

test("a newcomer with a Spanish phone joins and calls in Spanish, and the answers count with everyone's", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, [
    { firstName: "Rosa", language: "es" },
    { firstName: "Ben" },
  ]);
  const invite = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const page = await open(null, "/", { locale: "es-MX" });
  await press(page, "Unirme con un código");
  await page.getByLabel("Código de invitación").fill("ZZZZZZ");
  await page.keyboard.press("Enter");
  await expect(page.getByText("No se encontró ese código.")).toBeVisible();

  await page.goto(invite.url);
  await expect(page.getByText("Example for Council")).toBeVisible();
  await page.getByLabel("Tu nombre").fill("Ana Ruiz");
  await press(page, "English");
  await expect(page.getByLabel("Your name")).toHaveValue("Ana Ruiz");
  await press(page, "Español");
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
  await press(page, "Unirme");
  await press(page, "Ahora no");
  expect((await campaign.admin.ok("GET", "/members")).members).toContainEqual(
    expect.objectContaining({ displayName: "Ana Ruiz", languages: ["es"] }),
  );
  await press(page, /^Empezar a llamar/);
  await watchDialer(page);
  await expect(page.getByText("Hola, ¿hablo con Rosa?")).toBeVisible();
  await expect(page.getByText("Aún sin contactar")).toBeVisible();
  await press(page, /^Llamar \(/);
  await choose(page, "Sí");
  await press(page, "Leer el guion en Inglés");
  await expect(page.getByRole("radio", { name: "Yes" })).toBeChecked();
  await press(page, "Leer el guion en Español");
  await choose(page, "Hablamos");
  await press(page, "Siguiente");
  await expect(page.getByText("Hi, is this Ben?")).toBeVisible();
  await expect
    .poll(bank.results)
    .toMatchObject([{ name: "Rosa", answers: { vote: "Yes" }, support: 5 }]);
});

test("the language chosen in Profile holds for every screen, and after a reload", async ({
  campaign,
  open,
}) => {
  const page = await open(
    await campaign.addMember("volunteer", "Ana"),
    "/profile",
  );
  await press(page, "Español");
  await expect(page.getByRole("heading", { name: "Tu perfil" })).toBeVisible();
  await page.getByRole("link", { name: "Asistente" }).click();
  await page.getByRole("heading", { name: "Asistente" }).waitFor();
  await page.reload();
  await page.getByText("Muestra el rendimiento").click();
  await expect(page.getByText("Has registrado 0 llamadas")).toBeVisible();
});

test("an organizer who rewords a question is shown its outdated Spanish, and mends it", async ({
  campaign,
  open,
}) => {
  const { scripts } = campaign.admin.trpc;
  const { id } = await scripts.create.mutate(STARTER_SCRIPTS[0].content);
  const page = await open(campaign.admin, `/scripts/${id}`, {
    viewport: DESKTOP,
  });
  await page.getByLabel("What to ask").first().fill("Are you with Rivera?");
  await expect(page.getByText("Spanish: 1 passage to translate")).toBeVisible();
  await choose(page, "Spanish");
  const question = page.getByLabel("Question 1", { exact: true });
  await expect(question).toHaveValue("¿Podemos contar con su voto?");
  await question.fill("¿Apoya a Rivera?");
  await press(page, "Save script");
  await expect(page.getByText("Script saved")).toBeVisible();
  expect(
    (await scripts.get.query({ id })).translations[0].lines[1],
  ).toMatchObject({
    original: "Are you with Rivera?",
    text: "¿Apoya a Rivera?",
  });
});
