import { DEMO_PROJECT } from "../../dev/project.js";
import { chromiumPath } from "../../dev/scripts/prerequisites.js";
import { PASSWORD } from "../../dev/seeds/admin.js";

export const LAUNCH_OPTIONS = {
  executablePath: chromiumPath(),
  args: ["--disable-gpu", "--disable-quic"],
};

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};

/** A page with the ways that a person finds things on it. */
export const phoneOn = (page) => {
  const byRole = (role) => (name) =>
    page.getByRole(role, { name, exact: true });
  const phone = {
    page,
    button: byRole("button"),
    choice: byRole("radio"),
    toggle: byRole("switch"),
    sheet: byRole("dialog"),
    // Tabs and sheets that are out of sight stay in the page, hidden from screen readers.
    text: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(":not([aria-hidden=true] *)")),
    field: (label) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator("input, textarea"))
        .last(),
    /** A block on the timeline, by its title and, if given, its status. */
    block: (title, status = ".*") =>
      phone.button(new RegExp(`^${title}, .*\\d.*, ${status}$`)),
    tap: (name) => phone.button(name).click(),
    choose: (name) => phone.choice(name).click(),
    goTo: (tab) => byRole("tab")(tab).click(),
    fill: async (values) => {
      for (const [label, value] of Object.entries(values))
        await phone.field(label).fill(value);
    },
    signIn: async (email) => {
      await phone.fill({ "E-mail": email, Password: PASSWORD });
      await phone.tap("Sign in");
      await phone.button("Add block").waitFor();
    },
    addBlock: async (values) => {
      await phone.tap("Add block");
      await phone.fill(values);
      await phone.tap("Save");
    },
    showDate: async (date) => {
      await phone.tap(/Go to a date$/);
      await phone.fill({ Date: date });
      await phone.tap("Go");
    },
  };
  return phone;
};

/** A new browser profile at phone size, aimed at the running emulators. */
export const newPhone = async (
  browser,
  { projectId = DEMO_PROJECT.projectId, ...options } = {},
) => {
  const context = await browser.newContext({
    ...PHONE,
    baseURL: process.env.APP_URL,
    ...options,
  });
  const firebase = {
    project: { ...DEMO_PROJECT, projectId },
    addresses: JSON.parse(process.env.EMULATOR_ADDRESSES),
  };
  await context.addInitScript((given) => (globalThis.hourkept = given), {
    firebase,
  });
  return phoneOn(await context.newPage());
};

/** React Native has no online or offline event, so neither does this page. */
export const suppressOnlineEvents = (page) =>
  page.addInitScript(() => {
    for (const type of ["online", "offline"]) {
      window.addEventListener(
        type,
        (event) => event.stopImmediatePropagation(),
        true,
      );
    }
  });
